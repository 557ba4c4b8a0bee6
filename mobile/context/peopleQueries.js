import { saveRecord, serverData, wholeList } from './serverData';

export const peopleQueries = serverData.injectEndpoints({
  endpoints: (build) => ({
    people: build.query({ ...wholeList('/people'), providesTags: ['Person'] }),
    invites: build.query({ ...wholeList('/invites'), providesTags: ['Invite'] }),
    savePerson: build.mutation({ query: saveRecord('/people'), invalidatesTags: ['Person'] }),
    invite: build.mutation({ query: saveRecord('/invites'), invalidatesTags: ['Invite'] }),
    withdrawInvite: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/invites/${id}` }),
      invalidatesTags: ['Invite'],
    }),
  }),
});
