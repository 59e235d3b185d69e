import { api, byCursor, pagedList } from '../api';

const lettersApi = api.injectEndpoints({
  endpoints: (build) => ({
    counts: build.query({
      query:
        () =>
        async ({ client, shelf }) => {
          const counts = await client.call({ url: '/counts' });
          shelf.put('counts', counts);
          return counts;
        },
      providesTags: ['Lists'],
    }),

    letters: build.infiniteQuery({
      infiniteQueryOptions: byCursor,
      query:
        ({ queryArg, pageParam }) =>
        async ({ client, letters }) => {
          const page = await client.call({
            url: '/letters',
            params: { ...queryArg, cursor: pageParam },
          });
          letters.keepPage(queryArg, pageParam, page);
          return page;
        },
      providesTags: ['Lists'],
    }),

    letter: build.query({
      query:
        (id) =>
        async ({ client, letters }) => {
          try {
            const letter = await client.call({ url: `/letters/${id}` });
            letters.keepLetter(letter);
            return letter;
          } catch (failure) {
            if (failure.status === 403) await letters.forget([id]);
            throw failure;
          }
        },
      providesTags: (_letter, _error, id) => [{ type: 'Letter', id }],
      // So that a confidential letter leaves memory with its screen, and each opening is recorded.
      keepUnusedDataFor: 0,
    }),

    givenTasks: build.infiniteQuery(pagedList('/dispositions', 'Lists')),

    openings: build.query({
      query: (id) => ({ url: `/letters/${id}/openings` }),
      transformResponse: ({ items }) => items,
      keepUnusedDataFor: 0,
    }),

    duplicates: build.query({
      query: (params) => ({ url: '/letters/duplicates', params }),
      transformResponse: ({ items }) => items,
      keepUnusedDataFor: 0,
    }),

    /** Any action on a letter: `{ id, path, method, data }`. */
    changeLetter: build.mutation({
      query:
        ({ id, path = '', method = 'POST', data }) =>
        ({ change }) =>
          change({ method, url: `/letters/${id}${path}`, data }),
      onQueryStarted: ({ id }, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => dispatch(letterArrived(data)),
          () => dispatch(api.util.invalidateTags([{ type: 'Letter', id }, 'Lists'])),
        ),
    }),
  }),
});

/** Shows and saves the server's answer to a change. */
export const letterArrived =
  (letter) =>
  (dispatch, _getState, { account }) => {
    if (letter.receipt || letter.deleted) {
      account?.letters.forget([letter.id]);
    } else {
      account?.letters.keepLetter(letter);
      dispatch(
        lettersApi.util.updateQueryData('letter', letter.id, (shown) =>
          shown.revision > letter.revision ? shown : letter,
        ),
      );
    }
    dispatch(api.util.invalidateTags(['Lists']));
  };

export const attachmentArrived = (letterId, attachment) =>
  lettersApi.util.updateQueryData('letter', letterId, (letter) => {
    letter.attachments = letter.attachments.map((file) =>
      file.id === attachment.id ? attachment : file,
    );
  });

export const {
  useCountsQuery,
  useLettersInfiniteQuery,
  useLetterQuery,
  useGivenTasksInfiniteQuery,
  useOpeningsQuery,
  useDuplicatesQuery,
  useChangeLetterMutation,
} = lettersApi;
