import { millisecondsInHour } from 'date-fns/constants';

import { submitScore } from '@/functions/src/games/submitScore';

import type { DemoAccounts, DemoName } from './demoAccounts';

/** In the order of play. JollyPanda88 then passes BraveKoala42 in Bubble Pop, who is notified. */
const SCORES: [gameId: string, DemoName, value: number][] = [
  ['animal-pairs', 'unicorn', 820],
  ['animal-pairs', 'panda', 740],
  ['animal-pairs', 'koala', 690],
  ['picnic-catch', 'tiger', 210],
  ['picnic-catch', 'frog', 160],
  ['cake-tower', 'panda', 180],
  ['bubble-pop', 'frog', 80],
  ['bubble-pop', 'unicorn', 90],
  ['bubble-pop', 'koala', 100],
  ['bubble-pop', 'panda', 120],
];

export async function seedScores(accounts: DemoAccounts, now: number): Promise<void> {
  for (const [index, [gameId, name, value]] of SCORES.entries()) {
    const time = now - (SCORES.length - index) * millisecondsInHour;
    await submitScore({ account: accounts[name], now: time }, { gameId, value });
  }
}
