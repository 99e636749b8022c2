import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';
import { buildGame, type Game } from '@/domain/games/game';
import { listGameTextFields } from '@/domain/games/gameText';
import { type GameDefinition, gameDefinitionSchema } from '@/domain/games/schema';
import { screenFields } from '@/domain/screening/screenFields';

import type { CommandContext } from '../commands/context';
import { firestore } from '../core/firebase';
import { games } from '../games/collections';
import { writeAuditEntry } from '../moderation/auditLog';

function assertWritable({ id, settings }: GameDefinition, game: Game | null): void {
  // Catalogue ids are words, which keeps an import from colliding with a game written in the app.
  if (!game && !z.uuid().safeParse(id).success) {
    throw new CommandError('invalidRequest', `id of a new game must be a uuid, not ${id}.`);
  }
  // Scores from different engines cannot share a leaderboard.
  if (game && game.settings.engine !== settings.engine) {
    throw new CommandError(
      'invalidRequest',
      `settings.engine of game ${id} must be ${game.settings.engine}.`,
    );
  }
}

/** Publishes a new or edited game. Repeating a request changes nothing. */
export async function saveGame(
  { account, now }: CommandContext,
  definition: CommandRequest<'saveGame'>,
): Promise<void> {
  const screening = screenFields(listGameTextFields(definition).map(({ text }) => text));
  if (screening.verdict === 'block') {
    throw new CommandError('textBlocked', `definition has text of category ${screening.category}.`);
  }

  const { id, ...fields } = buildGame(definition);
  await firestore.runTransaction(async (transaction) => {
    const game = await games.find(id, transaction);
    assertWritable(definition, game);
    if (game?.state === 'published' && isDeepStrictEqual(gameDefinitionSchema.parse(game), definition))
      return;

    transaction.set(games.doc(id), { ...fields, isStaffEdited: true });
    const entry = { subjectId: null, targetId: id, detail: definition.title };
    writeAuditEntry(transaction, { actorId: account.id, action: 'saveGame', ...entry }, now);
  });
}

/** A withdrawn game keeps its scores, which return with it. */
export function setGameState(
  { account, now }: CommandContext,
  { gameId, state }: CommandRequest<'setGameState'>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const game = await games.get(gameId, transaction);
    if (game.state === state) return;

    transaction.update(games.doc(gameId), { state });
    const action = state === 'published' ? 'republishGame' : 'withdrawGame';
    const entry = { action, subjectId: null, targetId: gameId, detail: game.title } as const;
    writeAuditEntry(transaction, { actorId: account.id, ...entry }, now);
  });
}
