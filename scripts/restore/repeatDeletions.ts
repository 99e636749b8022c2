// Usage: npm run repeat:deletions [-- --apply]
// Acts on the project of the Application Default Credentials. docs/deployment.md says when to run it.
import { startAccountDeletion } from '@/functions/src/privacy/deleteChildAccount';

import { listDeletedChildren } from './listDeletedChildren';

async function repeatDeletions(shouldApply: boolean): Promise<void> {
  const childIds = await listDeletedChildren();
  console.log(`Child accounts with no Auth user: ${childIds.length}. ${childIds.join(' ')}`);
  if (!shouldApply) {
    console.log('Nothing was changed. Pass --apply to delete them.');
    return;
  }
  for (const childId of childIds) await startAccountDeletion(childId, Date.now());
  console.log('They are closed and hidden. The deployed functions erase their data.');
}

void repeatDeletions(process.argv.includes('--apply'));
