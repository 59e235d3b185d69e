import { api, pagedList, wholeList } from '../api';

export const {
  useUnitsQuery,
  useColleaguesQuery,
  useRecentRecipientsQuery,
  useCategoriesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    units: build.query({
      query:
        () =>
        async ({ client, shelf }) => {
          const units = await client.call({ url: '/units', holds: 'items' });
          shelf.put('units', units);
          return units;
        },
      providesTags: ['Directory'],
    }),
    colleagues: build.query(wholeList('/colleagues', 'Directory')),
    recentRecipients: build.query(wholeList('/recent-recipients', 'Lists')),
    categories: build.infiniteQuery(pagedList('/categories', 'Directory')),
  }),
});
