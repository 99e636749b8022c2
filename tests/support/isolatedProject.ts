// Importing this module first gives the test file an emulator project of its own. No trigger runs in that
// project and no other test writes to it, so a test can read, compare and restore the whole database.
import '@/dev/backendEnvironment';

import { randomUUID } from 'node:crypto';

process.env.GCLOUD_PROJECT = `demo-isolated-${randomUUID().slice(0, 8)}`;
