import { firestore } from '@/functions/src/core/firebase';
import { runScheduledJobs } from '@/functions/src/scheduledJobs';
import { DEFAULT_CONTENT_DIRECTORY, importCatalogue } from '@/scripts/catalogue/importCatalogue';

import { LOOPBACK_HOST, PORTS } from '../endpoints';

import { seedAccounts } from './demoAccounts';
import { seedChallenges } from './seedChallenges';
import { seedFeeds } from './seedFeeds';
import { seedGroups } from './seedGroups';
import { seedModeration } from './seedModeration';
import { seedPeople } from './seedPeople';
import { seedPosts } from './seedPosts';
import { seedQuizzes } from './seedQuizzes';
import { seedScores } from './seedScores';

const seedMarker = firestore.doc('development/demoCommunity');

async function setBackgroundTriggers(action: 'enable' | 'disable'): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${PORTS.emulatorHub}/functions/${action}BackgroundTriggers`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} answered with status ${response.status}.`);
}

/** Fills the emulators with the demo community, unless an earlier start did. */
export async function seedDemoCommunity(): Promise<void> {
  const marker = await seedMarker.get();
  if (marker.get('isComplete')) return;
  if (marker.exists) {
    // An interrupted run left part of the community, and nothing else has been created since.
    for (const collection of await firestore.listCollections()) await firestore.recursiveDelete(collection);
  }

  console.log('Creating the demo community…');
  await seedMarker.set({ isComplete: false });
  // The seeds call the triggers' functions themselves, and would wait on the triggers' locks.
  await setBackgroundTriggers('disable');
  const now = Date.now();
  await importCatalogue(DEFAULT_CONTENT_DIRECTORY, now);
  const accounts = await seedAccounts(now);
  const postIds = await seedPosts(accounts, now);
  await seedFeeds(accounts, postIds, now);
  await seedGroups(accounts, now);
  await seedQuizzes(accounts, now);
  await seedChallenges(accounts, now);
  await seedScores(accounts, now);
  await seedModeration(accounts, now);
  await runScheduledJobs(Date.now());
  await seedPeople(accounts, now);
  await setBackgroundTriggers('enable');
  await seedMarker.set({ isComplete: true });
}
