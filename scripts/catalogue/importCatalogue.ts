import { buildGame } from '@/domain/games/game';
import { challengePrompts, PROMPT_CATALOGUE_ID } from '@/functions/src/challenges/collections';
import { firestore } from '@/functions/src/core/firebase';
import { games } from '@/functions/src/games/collections';
import { quizzes } from '@/functions/src/quizzes/collections';
import { videos } from '@/functions/src/videos/collections';

import { type Catalogue, loadCatalogue } from './loadCatalogue';

export const DEFAULT_CONTENT_DIRECTORY = 'content';

/**
 * Validates the catalogue and writes it in one transaction, so an error imports nothing. An item that
 * exists gets the file's content but keeps its state, so a rerun does not undo a withdrawal. An item
 * that staff have edited is skipped.
 */
export async function importCatalogue(contentDirectory: string, now: number): Promise<Catalogue> {
  const catalogue = loadCatalogue(contentDirectory);
  const createdAt = new Date(now);

  await firestore.runTransaction(async (transaction) => {
    const references = [
      ...catalogue.quizzes.map(({ id }) => quizzes.doc(id)),
      ...catalogue.games.map(({ id }) => games.doc(id)),
      ...catalogue.videos.map(({ id }) => videos.doc(id)),
    ].map(({ path }) => firestore.doc(path));
    // Snapshots are not parsed, so that an import can repair a document that no longer validates.
    const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
    const storedPaths = new Set(snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path));
    // Saving a catalogue quiz makes the moderator its author.
    const editedPaths = new Set(
      snapshots
        .filter((snapshot) => snapshot.get('authorId') || snapshot.get('isStaffEdited'))
        .map(({ ref }) => ref.path),
    );

    for (const { id, ...definition } of catalogue.quizzes) {
      const reference = quizzes.doc(id);
      if (editedPaths.has(reference.path)) continue;
      const initialFields = {
        authorId: null,
        author: null,
        state: 'published',
        rejectReason: null,
        createdAt,
      } as const;
      if (storedPaths.has(reference.path)) transaction.update(reference, { definition });
      else transaction.create(reference, { ...initialFields, definition });
    }
    for (const { id, state, ...content } of catalogue.games.map(buildGame)) {
      const reference = games.doc(id);
      if (editedPaths.has(reference.path)) continue;
      if (storedPaths.has(reference.path)) transaction.update(reference, content);
      else transaction.create(reference, { ...content, state });
    }
    for (const { id, ...content } of catalogue.videos) {
      const reference = videos.doc(id);
      if (storedPaths.has(reference.path)) transaction.update(reference, content);
      else transaction.create(reference, { ...content, approved: true, createdAt });
    }
    transaction.set(challengePrompts.doc(PROMPT_CATALOGUE_ID), { prompts: catalogue.challengePrompts });
  });
  return catalogue;
}
