import { api, createCommandQueryFn } from './api';

const parentApi = api.enhanceEndpoints({ addTagTypes: ['Children'] }).injectEndpoints({
  endpoints: (build) => ({
    listChildren: build.query({ queryFn: createCommandQueryFn('listChildren'), providesTags: ['Children'] }),
    setChildToggles: build.mutation({
      queryFn: createCommandQueryFn('setChildToggles'),
      invalidatesTags: ['Children'],
    }),
    createChildSignInCode: build.mutation({ queryFn: createCommandQueryFn('createChildSignInCode') }),
  }),
});

export const { useListChildrenQuery, useSetChildTogglesMutation, useCreateChildSignInCodeMutation } =
  parentApi;
