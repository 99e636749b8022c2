import { z } from 'zod';

import { timestampSchema } from '@/domain/documents';

import { defineCollection } from '../core/defineCollection';

/** Keyed by the child's uid, from the start of a deletion until its last write. */
export const accountDeletions = defineCollection(
  'accountDeletions',
  z.object({
    /** The parent whose account was deleted with this child, or null. */
    deletedParentId: z.string().nullable(),
    /** No other run may start before this time. */
    leaseExpiresAt: timestampSchema,
  }),
);

/** Keyed by the hash of the link's token. */
export const exportLinks = defineCollection(
  'exportLinks',
  z.object({ childId: z.string(), parentId: z.string(), expiresAt: timestampSchema }),
);

/** Keyed by the child's uid. */
export const inactivityWarnings = defineCollection(
  'inactivityWarnings',
  z.object({ childId: z.string(), warnedAt: timestampSchema }),
);

/** Keyed by the name of a job that runs less often than the scheduler. */
export const jobRuns = defineCollection(
  'jobRuns',
  z.object({
    startedAt: timestampSchema,
    /** The last account of the page before the next one, or null once the scan has finished. */
    cursor: z.object({ id: z.string(), createdAt: timestampSchema }).nullable().default(null),
  }),
);

/** Keyed by the name of the field that the migration adds. */
export const migrations = defineCollection(
  'migrations',
  z.object({
    /** By collection, the id up to which the migration has finished. */
    lastScannedIds: z.record(z.string(), z.string()).default({}),
    isComplete: z.boolean().default(false),
  }),
);
