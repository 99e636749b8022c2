import type { CommandRequest } from '@/domain/commands';
import { getCaseKey } from '@/domain/moderation/cases';
import type { CommandContext } from '@/functions/src/commands/context';
import { moderationCases } from '@/functions/src/moderation/cases';
import { decideCase } from '@/functions/src/moderation/decideCase';

/** Decides the stored version of a case, as a moderator who has just been shown it does. */
export async function decideCurrentCase(
  context: CommandContext,
  request: Omit<CommandRequest<'decideCase'>, 'caseKey'>,
): Promise<void> {
  const caseKey = getCaseKey(await moderationCases.get(request.caseId));
  await decideCase(context, { ...request, caseKey });
}
