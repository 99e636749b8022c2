import type { Firestore } from 'firebase/firestore';

import { getReportId, type NewReport } from '@/domain/reports/schema';

import { createOwnDocument } from './firebase/writes';

/** Reporting the same target again succeeds and changes nothing. */
export function createReport(firestore: Firestore, userId: string, report: NewReport): Promise<void> {
  return createOwnDocument(firestore, {
    userId,
    collectionName: 'reports',
    id: getReportId(report, userId),
    fields: { ...report, reporterId: userId, state: 'open', isScreened: false },
  });
}
