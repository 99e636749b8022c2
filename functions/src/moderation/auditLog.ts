import { timestampSchema } from '@/domain/documents';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCollection } from '../core/defineCollection';

const auditEntrySchema = z.object({
  /** The moderator, or null for an operator script. */
  actorId: z.string().nullable(),
  action: z.string(),
  /** The user whom the action affects. */
  subjectId: z.string().nullable(),
  targetId: z.string(),
  detail: z.string(),
  createdAt: timestampSchema,
});

export const auditLog = defineCollection('auditLog', auditEntrySchema);

export function writeAuditEntry(
  transaction: Transaction,
  entry: Omit<z.infer<typeof auditEntrySchema>, 'createdAt'>,
  now: number,
): void {
  transaction.create(auditLog.ref.doc(), { ...entry, createdAt: new Date(now) });
}
