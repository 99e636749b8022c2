import { collection, doc, type Firestore } from 'firebase/firestore';
import { z } from 'zod';

import { type GameForm, gameFormSchema } from '@/domain/games/form';
import { type Game, gameSchema } from '@/domain/games/game';
import { type Quiz, quizSchema } from '@/domain/quizzes/quiz';
import { type Video, videoSchema } from '@/domain/videos/video';

import { defineStoredValue, type StoredValue } from './deviceStorage';
import { type LiveQuery, watchDocument, watchDocuments } from './firebase/reads';

// Only a moderator may read these collections in every state.

export function watchAllQuizzes(firestore: Firestore): LiveQuery<Quiz[]> {
  return watchDocuments(quizSchema, collection(firestore, 'quizzes'));
}

export function watchAllGames(firestore: Firestore): LiveQuery<Game[]> {
  return watchDocuments(gameSchema, collection(firestore, 'games'));
}

export function watchAllVideos(firestore: Firestore): LiveQuery<Video[]> {
  return watchDocuments(videoSchema, collection(firestore, 'videos'));
}

export function watchVideo(firestore: Firestore, videoId: string): LiveQuery<Video | null> {
  return watchDocument(videoSchema, doc(firestore, 'videos', videoId));
}

/** The id is chosen before the first save, so that a repeated save cannot create a second game. */
const gameDraftSchema = z.object({ gameId: z.string(), form: gameFormSchema });

/** `key` is a saved game's id, or the kind of a new game. */
export function getGameDraftStorage(key: string): StoredValue<{ gameId: string; form: GameForm }> {
  return defineStoredValue(`gameDraft/${key}`, 1, gameDraftSchema);
}
