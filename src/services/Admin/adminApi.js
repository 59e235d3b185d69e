import { MINUTE } from '@warkat/rules';
import { api, pagedList, wholeList } from '../api';

const reads = (url) => ({
  query: (id) => ({ url: url(id) }),
  providesTags: ['Admin'],
  keepUnusedDataFor: 0,
});
const changes = (query) => ({
  query,
  invalidatesTags: (_answer, error) => (error ? [] : ['Admin', 'Directory']),
});

export const {
  useOverviewQuery,
  useAdminUnitsQuery,
  useAdminUsersInfiniteQuery,
  useAdminCategoriesInfiniteQuery,
  useAdminLogInfiniteQuery,
  useOrganizationQuery,
  useCountersQuery,
  useSaveRecordMutation,
  useRemoveRecordMutation,
  useActOnUserMutation,
  useSaveOrganizationMutation,
  useRaiseCountersMutation,
  useImportFileMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    overview: build.query(reads(() => '/admin/overview')),
    organization: build.query(reads(() => '/admin/organization')),
    counters: build.query(reads((unitId) => `/admin/units/${unitId}/counters`)),
    adminUnits: build.query(wholeList('/admin/units', 'Admin')),
    adminUsers: build.infiniteQuery(pagedList('/admin/users', 'Admin')),
    adminCategories: build.infiniteQuery(pagedList('/admin/categories', 'Admin')),
    adminLog: build.infiniteQuery(pagedList('/admin/log', 'Admin')),

    /** `kind` is units, users or categories. With no `id` the record is new. */
    saveRecord: build.mutation(
      changes(({ kind, id, data }) =>
        id
          ? { method: 'PATCH', url: `/admin/${kind}/${id}`, data }
          : { method: 'POST', url: `/admin/${kind}`, data },
      ),
    ),
    removeRecord: build.mutation(
      changes(({ kind, id }) => ({ method: 'DELETE', url: `/admin/${kind}/${id}` })),
    ),
    actOnUser: build.mutation(
      changes(({ id, action }) => ({ method: 'POST', url: `/admin/users/${id}/${action}` })),
    ),
    saveOrganization: build.mutation(
      changes((data) => ({ method: 'PATCH', url: '/admin/organization', data })),
    ),
    raiseCounters: build.mutation(
      changes(({ id, data }) => ({ method: 'PATCH', url: `/admin/units/${id}/counters`, data })),
    ),

    importFile: build.mutation({
      query:
        ({ kind, file, params }) =>
        ({ client }) =>
          client.upload({ url: `/imports/${kind}`, params, file, workTime: 15 * MINUTE }),
      invalidatesTags: (answer) => (answer?.added ? ['Admin', 'Directory', 'Lists'] : []),
    }),
  }),
});
