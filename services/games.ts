import { collection, doc, type Firestore, query, where } from 'firebase/firestore';

import { type Game, gameSchema } from '@/domain/games/game';

import { fetchDocument, fetchDocuments } from './firebase/reads';

export function fetchGames(firestore: Firestore): Promise<Game[]> {
  return fetchDocuments(gameSchema, query(collection(firestore, 'games'), where('state', '==', 'published')));
}

export function fetchGame(firestore: Firestore, gameId: string): Promise<Game> {
  return fetchDocument(gameSchema, doc(firestore, 'games', gameId));
}
