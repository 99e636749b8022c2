import '../backendEnvironment';

import { once } from 'node:events';

import { runScheduledJobs } from '@/functions/src/scheduledJobs';

import { seedDemoCommunity } from '../demo/seedDemoCommunity';
import { PORTS } from '../endpoints';

import { addCleanupStep, runMain, startProcess } from './lifecycle';
import { EXPO_ENVIRONMENT, startBackend } from './startBackend';
import { startLoginServer } from './startLoginServer';

/** Every interface, so that a phone on the same network can connect. */
const HOST = process.env.DEV_HOST ?? '0.0.0.0';
const JOB_INTERVAL_MS = 30_000;

function startJobTimer(): void {
  // The emulator never fires scheduled functions.
  const timer = setInterval(() => runScheduledJobs(Date.now()).catch(console.error), JOB_INTERVAL_MS);
  addCleanupStep(() => clearInterval(timer));
}

runMain(async () => {
  await startBackend({ host: HOST, isPersistent: true });
  addCleanupStep(() => console.log('Saving the data and stopping…'));
  await seedDemoCommunity();
  startJobTimer();
  startLoginServer(HOST);

  console.log(
    `\nPreview:  http://localhost:${PORTS.preview}\nE-mail:   http://localhost:${PORTS.mailPage}\n`,
  );
  const expo = startProcess('expo', ['start', 'dev', '--go', `--port=${PORTS.preview}`], {
    env: EXPO_ENVIRONMENT,
  });
  await once(expo, 'exit');
});
