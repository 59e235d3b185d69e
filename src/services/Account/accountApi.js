import { api, pagedList, wholeList } from '../api';

export const {
  useSessionsQuery,
  useEndSessionMutation,
  useUnitLogInfiniteQuery,
  useMarkLogSeenMutation,
  useActingHeadsQuery,
  useNameActingHeadMutation,
  useEndActingHeadMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    sessions: build.query({ ...wholeList('/me/sessions', 'Sessions'), keepUnusedDataFor: 0 }),
    endSession: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/me/sessions/${id}` }),
      invalidatesTags: ['Sessions'],
    }),

    unitLog: build.infiniteQuery({ ...pagedList('/unit/log', 'Unit'), keepUnusedDataFor: 0 }),
    markLogSeen: build.mutation({
      query: (up_to) => ({ method: 'POST', url: '/unit/log/seen', data: { up_to } }),
      invalidatesTags: ['Lists', 'Unit'],
    }),

    actingHeads: build.query(wholeList('/unit/acting-heads', 'Unit')),
    nameActingHead: build.mutation({
      query: (data) => ({ method: 'POST', url: '/unit/acting-heads', data }),
      invalidatesTags: ['Unit'],
    }),
    endActingHead: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/unit/acting-heads/${id}` }),
      invalidatesTags: ['Unit'],
    }),
  }),
});
