import type { Transaction } from 'firebase-admin/firestore';

import type { UpcomingDay } from '@/domain/challenges/commands';
import type { ChallengePrompt } from '@/domain/challenges/prompts';
import {
  type ChallengeWindow,
  getChallengeWindow,
  getPromptIndex,
  listUpcomingWindows,
} from '@/domain/challenges/schedule';
import type { CommandRequest } from '@/domain/commands';
import { CommandError } from '@/domain/errors';

import type { CommandContext } from '../commands/context';
import { getConfig } from '../core/config';
import { firestore } from '../core/firebase';
import { writeAuditEntry } from '../moderation/auditLog';

import { challengePrompts, challenges, PROMPT_CATALOGUE_ID } from './collections';
import { screenPrompt } from './screenPrompt';

const SCHEDULE_DAY_COUNT = 14;

/** Keeps every day supplied before the operator has imported the prompt catalogue. */
const FALLBACK_PROMPT: ChallengePrompt = {
  prompt: 'Draw something that makes you smile',
  pictureId: 'palette',
};

async function loadCataloguePrompts(): Promise<ChallengePrompt[]> {
  return (await challengePrompts.find(PROMPT_CATALOGUE_ID))?.prompts ?? [];
}

function getDefaultPrompt(prompts: ChallengePrompt[], date: string): ChallengePrompt {
  return prompts[getPromptIndex(date, Math.max(prompts.length, 1))] ?? FALLBACK_PROMPT;
}

function listScheduleWindows(now: number): ChallengeWindow[] {
  return listUpcomingWindows(now, getConfig().CHALLENGE_TIME_ZONE, SCHEDULE_DAY_COUNT);
}

function writeDailyChallenge(
  transaction: Transaction,
  state: 'scheduled' | 'open',
  { date, opensAt, closesAt }: ChallengeWindow,
  { prompt, pictureId }: ChallengePrompt,
): void {
  transaction.set(challenges.doc(date), {
    kind: 'daily',
    state,
    prompt,
    pictureId,
    date,
    opensAt: new Date(opensAt),
    closesAt: new Date(closesAt),
  });
}

/** Opens the challenge of the day that contains `now`, from the schedule or else the catalogue. Idempotent. */
export function openDailyChallenge(now: number): Promise<void> {
  const window = getChallengeWindow(now, getConfig().CHALLENGE_TIME_ZONE);
  return firestore.runTransaction(async (transaction) => {
    const challenge = await challenges.find(window.date, transaction);
    if (challenge && challenge.state !== 'scheduled') return;
    const prompt = challenge ?? getDefaultPrompt(await loadCataloguePrompts(), window.date);
    writeDailyChallenge(transaction, 'open', window, prompt);
  });
}

export async function listUpcomingChallenges({ now }: CommandContext): Promise<UpcomingDay[]> {
  const [prompts, scheduledChallenges] = await Promise.all([
    loadCataloguePrompts(),
    challenges.list(challenges.ref.where('state', '==', 'scheduled')),
  ]);
  return listScheduleWindows(now).map(({ date }) => {
    const scheduled = scheduledChallenges.find(({ id }) => id === date);
    const { prompt, pictureId } = scheduled ?? getDefaultPrompt(prompts, date);
    return { date, prompt, pictureId, isScheduled: scheduled !== undefined };
  });
}

/** Sets the prompt of a coming `date`, or with null returns that date to the catalogue. */
async function setScheduledPrompt(
  { account, now }: CommandContext,
  date: string,
  prompt: ChallengePrompt | null,
): Promise<void> {
  const window = listScheduleWindows(now).find((candidate) => candidate.date === date);
  await firestore.runTransaction(async (transaction) => {
    const challenge = await challenges.find(date, transaction);
    if (!window || (challenge && challenge.state !== 'scheduled')) {
      throw new CommandError(
        'dateNotSchedulable',
        `date ${date} is not in the next ${SCHEDULE_DAY_COUNT} days.`,
      );
    }
    const isUnchanged = challenge?.prompt === prompt?.prompt && challenge?.pictureId === prompt?.pictureId;
    if (isUnchanged) return;

    if (prompt) writeDailyChallenge(transaction, 'scheduled', window, prompt);
    else transaction.delete(challenges.doc(date));
    const action = prompt ? 'scheduleChallenge' : 'unscheduleChallenge';
    writeAuditEntry(
      transaction,
      { actorId: account.id, action, subjectId: null, targetId: date, detail: prompt?.prompt ?? '' },
      now,
    );
  });
}

export async function scheduleChallenge(
  context: CommandContext,
  { date, ...prompt }: CommandRequest<'scheduleChallenge'>,
): Promise<void> {
  screenPrompt(prompt.prompt);
  await setScheduledPrompt(context, date, prompt);
}

export function unscheduleChallenge(
  context: CommandContext,
  { date }: CommandRequest<'unscheduleChallenge'>,
): Promise<void> {
  return setScheduledPrompt(context, date, null);
}
