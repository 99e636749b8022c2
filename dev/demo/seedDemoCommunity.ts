import { firestore } from '@/functions/src/core/firebase';
import { runScheduledJobs } from '@/functions/src/scheduledJobs';
import { DEFAULT_CONTENT_DIRECTORY, importCatalogue } from '@/scripts/catalogue/importCatalogue';

import { seedAccounts } from './demoAccounts';
import { seedChallenges } from './seedChallenges';
import { seedFeeds } from './seedFeeds';
import { seedGroups } from './seedGroups';
import { seedModeration } from './seedModeration';
import { seedPeople } from './seedPeople';
import { seedPosts } from './seedPosts';
import { seedQuizzes } from './seedQuizzes';
import { seedScores } from './seedScores';
import { runWithTriggersPaused } from './triggers';

const seedMarker = firestore.doc('development/demoCommunity');

async function runSeeds(): Promise<void> {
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
  // Last, because it chooses which notifications stay unread.
  await seedPeople(accounts, now);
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
  await runWithTriggersPaused(runSeeds);
  await seedMarker.set({ isComplete: true });
}
