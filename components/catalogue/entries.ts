import type { NavigationProp } from '@react-navigation/native';

import type { GradientName } from '@/constants/theme';
import { TOPIC_GRADIENTS } from '@/domain/catalogue/topicGradients';
import type { Challenge } from '@/domain/challenges/challenge';
import { ENGINES } from '@/domain/games/engines';
import type { Game } from '@/domain/games/game';
import type { PictureId } from '@/domain/pictures';
import type { Quiz } from '@/domain/quizzes/quiz';
import type { TopicId } from '@/domain/topics';
import { formatPlaybackTime, getVideoFileUrl, type Video } from '@/domain/videos/video';

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

/** A quiz, game, video or challenge, as a card shows it and a search matches it. */
export interface CatalogueEntry {
  id: string;
  title: string;
  detail: string;
  /** Includes the topic. */
  tags: string[];
  gradient: GradientName;
  cover: { pictureId: PictureId } | { posterUrl: string };
  isFinished?: boolean;
  openTarget: (navigation: Navigation) => void;
}

function getTopicFields({
  topicId,
  tags,
}: {
  topicId: TopicId;
  tags: string[];
}): Pick<CatalogueEntry, 'tags' | 'gradient'> {
  return { tags: [topicId, ...tags], gradient: TOPIC_GRADIENTS[topicId] };
}

export function buildQuizEntry({ id, author, definition }: Quiz): CatalogueEntry {
  const { title, type, questions, pictureId } = definition;
  return {
    id,
    title,
    detail: author
      ? `By ${author.username}`
      : `${questions.length} ${type === 'trivia' ? 'trivia ' : ''}questions`,
    ...getTopicFields(definition),
    cover: { pictureId },
    openTarget: (navigation) => navigation.navigate('Quiz', { quizId: id }),
  };
}

export function buildGameEntry(game: Game): CatalogueEntry {
  return {
    id: game.id,
    title: game.title,
    detail: ENGINES[game.settings.engine].label,
    ...getTopicFields(game),
    cover: { pictureId: game.pictureId },
    openTarget: (navigation) => navigation.navigate('Game', { gameId: game.id }),
  };
}

export function buildVideoEntry(video: Video, functionsUrl: string): CatalogueEntry {
  return {
    id: video.id,
    title: video.title,
    detail: `Video · ${formatPlaybackTime(video.durationSec)}`,
    ...getTopicFields(video),
    cover: { posterUrl: getVideoFileUrl(functionsUrl, video.posterFileName) },
    openTarget: (navigation) => navigation.navigate('Video', { videoId: video.id }),
  };
}

export function buildChallengeEntry({ id, prompt, pictureId, author }: Challenge): CatalogueEntry {
  return {
    id,
    title: prompt,
    detail: author ? `Challenge by ${author.username}` : 'Challenge',
    tags: [],
    gradient: 'violet',
    cover: { pictureId },
    openTarget: (navigation) => navigation.navigate('Challenge', { challengeId: id }),
  };
}
