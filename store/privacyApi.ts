import { api, createCommandQueryFn } from './api';

const privacyApi = api.enhanceEndpoints({ addTagTypes: ['Children'] }).injectEndpoints({
  endpoints: (build) => ({
    requestConfirmationCode: build.mutation({ queryFn: createCommandQueryFn('requestConfirmationCode') }),
    exportChildData: build.mutation({ queryFn: createCommandQueryFn('exportChildData') }),
    // It invalidates no tag: a reloaded list would unmount the sheet that shows the result.
    deleteChildAccount: build.mutation({ queryFn: createCommandQueryFn('deleteChildAccount') }),
  }),
});

export const {
  useRequestConfirmationCodeMutation,
  useExportChildDataMutation,
  useDeleteChildAccountMutation,
} = privacyApi;

export const childDeleted = privacyApi.util.invalidateTags(['Children']);
