import type { NewReport } from '@/domain/reports/schema';
import { createReport } from '@/services/reports';

import { api, createQueryFn } from './api';
import { requireConnection } from './requireConnection';

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation({
      queryFn: requireConnection(
        createQueryFn((report: NewReport, { firestore, getAccount }) =>
          createReport(firestore, getAccount().id, report),
        ),
      ),
    }),
  }),
});

export const { useCreateReportMutation } = reportsApi;
