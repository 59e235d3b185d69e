import { createApi } from '@reduxjs/toolkit/query/react';
import { asFailure } from './Http/failure';

export const TAGS = ['Letter', 'Lists', 'Directory', 'Admin', 'Unit', 'Sessions'];

/** An endpoint's `query` gives a request, or a function of the account for anything more. */
async function throughAccount(request, { extra: { account } }) {
  try {
    return {
      data: await (typeof request === 'function' ? request(account) : account.client.call(request)),
    };
  } catch (error) {
    return { error: asFailure(error) };
  }
}

/** The server's data. Each area injects its own endpoints. */
export const api = createApi({ baseQuery: throughAccount, tagTypes: TAGS, endpoints: () => ({}) });

export const byCursor = { initialPageParam: null, getNextPageParam: (page) => page.next_cursor };

/** The definition of a list that comes a page at a time. */
export const pagedList = (url, tag) => ({
  infiniteQueryOptions: byCursor,
  query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
  providesTags: [tag],
});

/** The definition of a list that comes whole. */
export const wholeList = (url, tag) => ({
  query: () => ({ url }),
  transformResponse: ({ items }) => items,
  providesTags: [tag],
});
