import type { ReactNode } from 'react';

import { useCreatorChallenges } from '@/hooks/useCreatorChallenges';

import { buildChallengeEntry, buildQuizEntry } from './entries';
import { CardShelf } from './Shelf';
import { useQuizzes } from './useQuizzes';

/** The open challenges and published quizzes of `creatorIds`, or of every creator. Null when there are none. */
export function CreatorShelf({ creatorIds }: { creatorIds?: string[] }): ReactNode {
  const { data: challenges = [] } = useCreatorChallenges();
  const { data: quizzes = [] } = useQuizzes();

  const isShown = ({ author, authorId }: { author: object | null; authorId: string | null }): boolean =>
    author !== null && (creatorIds?.includes(authorId ?? '') ?? true);
  const entries = [
    ...challenges.filter(isShown).map(buildChallengeEntry),
    ...quizzes.filter(isShown).map(buildQuizEntry),
  ];
  return <CardShelf title="Quizzes and challenges" entries={entries} />;
}
