import { collection, doc, type Firestore, limit, orderBy, query, where } from 'firebase/firestore';

import { type Quiz, type QuizAttempt, quizAttemptSchema, quizSchema } from '@/domain/quizzes/quiz';

import { fetchDocument, fetchDocuments, type LiveQuery, watchDocuments } from './firebase/reads';

/** Discover filters and searches the list on the phone, so it is read whole, up to this size. */
const MAX_LIST_SIZE = 200;

export function fetchPublishedQuizzes(firestore: Firestore): Promise<Quiz[]> {
  return fetchDocuments(
    quizSchema,
    query(
      collection(firestore, 'quizzes'),
      where('state', '==', 'published'),
      orderBy('createdAt', 'desc'),
      limit(MAX_LIST_SIZE),
    ),
  );
}

export function fetchQuiz(firestore: Firestore, quizId: string): Promise<Quiz> {
  return fetchDocument(quizSchema, doc(firestore, 'quizzes', quizId));
}

/** The author's quizzes in every state, newest first. */
export function watchOwnQuizzes(firestore: Firestore, authorId: string): LiveQuery<Quiz[]> {
  return watchDocuments(
    quizSchema,
    query(collection(firestore, 'quizzes'), where('authorId', '==', authorId), orderBy('createdAt', 'desc')),
  );
}

/** The user's latest attempts, newest first. */
export function fetchQuizAttempts(firestore: Firestore, userId: string): Promise<QuizAttempt[]> {
  return fetchDocuments(
    quizAttemptSchema,
    query(
      collection(firestore, 'quizAttempts'),
      where('userId', '==', userId),
      orderBy('finishedAt', 'desc'),
      limit(MAX_LIST_SIZE),
    ),
  );
}
