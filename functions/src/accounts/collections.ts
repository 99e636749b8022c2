import { z } from 'zod';

import { accountSchema, userSchema } from '@/domain/accounts/schema';
import { timestampSchema } from '@/domain/documents';

import { defineCollection } from '../core/defineCollection';

export const accounts = defineCollection('accounts', accountSchema);
export const users = defineCollection('users', userSchema);

/** Keyed by the lower-case username of a child, which makes it unique. */
export const usernames = defineCollection('usernames', z.object({ userId: z.string() }));

/** Keyed by uid. The only place that holds a parent's e-mail address. */
export const parents = defineCollection(
  'parents',
  z.object({ id: z.string(), email: z.string(), childIds: z.array(z.string()) }),
);

/** Keyed by uid: the sign-in addresses of moderators and creators. */
export const staff = defineCollection('staff', z.object({ id: z.string(), email: z.string() }));

/** Keyed by uid. A new code replaces the previous one. */
export const signInCodes = defineCollection(
  'signInCodes',
  z.object({ codeHash: z.string(), attemptCount: z.number(), expiresAt: timestampSchema }),
);

/** Keyed by the uid of a teenager with no parent. */
export const recoveryCodes = defineCollection('recoveryCodes', z.object({ codeHash: z.string() }));
