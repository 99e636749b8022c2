import { z } from 'zod';

import { timestampSchema } from '../documents';

/** `auditLog/{id}`. It holds ids and no names, so setting an id to null anonymizes the entry. */
export const auditEntrySchema = z.object({
  id: z.string(),
  /** The moderator, or null for an operator script. */
  actorId: z.string().nullable(),
  action: z.string(),
  /** The user whom the action affects. */
  subjectId: z.string().nullable(),
  targetId: z.string().nullable(),
  detail: z.string(),
  createdAt: timestampSchema,
});

/** A name is null when its id is null or its account is erased. */
export const namedAuditEntrySchema = auditEntrySchema.extend({
  actorName: z.string().nullable(),
  subjectName: z.string().nullable(),
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type NamedAuditEntry = z.infer<typeof namedAuditEntrySchema>;
