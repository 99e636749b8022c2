import {
  buildGameEntry,
  buildQuizEntry,
  buildVideoEntry,
  type CatalogueEntry,
} from '@/components/catalogue/entries';
import { useQuizzes } from '@/components/catalogue/useQuizzes';
import { useServices } from '@/context/ServicesContext';
import type { ListSource } from '@/hooks/listSource';
import { useListGamesQuery } from '@/store/gamesApi';
import { useListFinishedQuizzesQuery, useListQuizAttemptsQuery } from '@/store/quizzesApi';
import { useListVideosQuery } from '@/store/videosApi';

import type { CatalogueKind } from './catalogueKinds';

function mapSource<Item>(
  { data, error, refetch }: ListSource<Item>,
  buildEntries: (items: Item[]) => CatalogueEntry[],
): ListSource<CatalogueEntry> {
  return { data: data && buildEntries(data), error, refetch };
}

/** Attempts from other devices count, and so do those that this device has not sent yet. */
function useFinishedQuizIds(skip: boolean): Set<string> {
  const { data: attempts = [] } = useListQuizAttemptsQuery(undefined, { skip });
  const { data: finishedQuizzes = [] } = useListFinishedQuizzesQuery();
  return new Set([...attempts.map(({ quizId }) => quizId), ...finishedQuizzes.map(({ id }) => id)]);
}

/** Loads `kinds`. The sources of the other kinds may have no data. */
export function useCatalogue(kinds: CatalogueKind[]): Record<CatalogueKind, ListSource<CatalogueEntry>> {
  const { functionsUrl } = useServices();
  const finishedQuizIds = useFinishedQuizIds(!kinds.includes('quizzes'));
  const quizzes = useQuizzes({ skip: !kinds.includes('quizzes') });
  const games = useListGamesQuery(undefined, {
    skip: !kinds.includes('puzzles') && !kinds.includes('games'),
  });
  const videos = useListVideosQuery(undefined, { skip: !kinds.includes('videos') });

  return {
    quizzes: mapSource(quizzes, (items) =>
      items.map((quiz) => ({ ...buildQuizEntry(quiz), isFinished: finishedQuizIds.has(quiz.id) })),
    ),
    puzzles: mapSource(games, (items) => items.filter(({ kind }) => kind === 'puzzle').map(buildGameEntry)),
    games: mapSource(games, (items) => items.filter(({ kind }) => kind === 'arcade').map(buildGameEntry)),
    videos: mapSource(videos, (items) => items.map((video) => buildVideoEntry(video, functionsUrl))),
  };
}
