import { quietly } from '../../utils/quietly';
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
        ({ letters }) =>
          letters.fetchPage(queryArg, pageParam),
      providesTags: ['Lists'],
    }),

    letter: build.query({
      query:
        (id) =>
        ({ letters }) =>
          letters.fetchLetter(id),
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
    if (!account) return;
    if (letter.deleted) quietly(account.desk.dropUploadsOf(letter.id));
    if (letter.receipt || letter.deleted) {
      quietly(account.letters.forget([letter.id]));
    } else {
      quietly(account.letters.keepLetter(letter));
      dispatch(
        lettersApi.util.updateQueryData('letter', letter.id, (shown) =>
          shown.revision > letter.revision ? shown : letter,
        ),
      );
    }
    account.listsChanged();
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
