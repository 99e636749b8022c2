import { doc, type Firestore } from 'firebase/firestore';

import { type User, userSchema } from '@/domain/accounts/schema';

import { type LiveQuery, watchDocument } from './firebase/reads';

export function watchUser(firestore: Firestore, userId: string): LiveQuery<User | null> {
  return watchDocument(userSchema, doc(firestore, 'users', userId));
}
