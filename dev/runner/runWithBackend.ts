// Usage: runWithBackend.ts <suite> [arguments for the suite's runner]
import '../backendEnvironment';

import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { seedDemoCommunity } from '../demo/seedDemoCommunity';
import { LOOPBACK_HOST, PORTS } from '../endpoints';

import { checkIndexes } from './checkIndexes';
import { SetupError } from './checkPrerequisites';
import { findChromium } from './findChromium';
import { runMain, runProcess } from './lifecycle';
import { DATA_DIRECTORY, EXPO_ENVIRONMENT, startBackend } from './startBackend';
import { startLoginServer } from './startLoginServer';

const PREVIEW_DIRECTORY = path.join(DATA_DIRECTORY, 'preview');

async function servePreview(): Promise<void> {
  await runProcess('expo', ['export', '--platform=web', `--output-dir=${PREVIEW_DIRECTORY}`], {
    cwd: 'dev',
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  startLoginServer(LOOPBACK_HOST);
  createServer(sirv(PREVIEW_DIRECTORY)).listen(PORTS.preview, LOOPBACK_HOST);
}

async function runPlaywright(projects: string[], extraArguments: string[]): Promise<void> {
  findChromium();
  await Promise.all([servePreview(), seedDemoCommunity()]);
  await runProcess('playwright', ['test', ...projects.map((name) => `--project=${name}`), ...extraArguments]);
}

const SUITES: Record<string, (extraArguments: string[]) => Promise<void>> = {
  server: (extraArguments) =>
    runProcess('jest', ['--selectProjects', 'rules', 'functions', '--maxWorkers=2', ...extraArguments]),
  e2e: (extraArguments) => runPlaywright(['pages', 'e2e'], extraArguments),
  screenshots: (extraArguments) => runPlaywright(['screenshots'], extraArguments),
  benchmark: async (extraArguments) => {
    await servePreview();
    await runProcess('tsx', ['benchmarks/runBenchmarks.ts', ...extraArguments]);
  },
};

/** Returns a time zone in which it is about noon, so that no Daily Challenge closes in mid-run. */
function getMiddayTimeZone(): string {
  // The sign of an `Etc/GMT` zone is the opposite of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

runMain(async () => {
  const [suiteName = '', ...extraArguments] = process.argv.slice(2);
  const runSuite = SUITES[suiteName];
  if (!runSuite) throw new SetupError(`The suite must be one of: ${Object.keys(SUITES).join(', ')}.`);

  // The server suite chooses its own times, in the default zone.
  if (suiteName !== 'server') process.env.CHALLENGE_TIME_ZONE = getMiddayTimeZone();
  await startBackend({ host: LOOPBACK_HOST, isPersistent: false, hasBareTrigger: suiteName === 'benchmark' });
  await runSuite(extraArguments);
  // A benchmark also queries collections of its own.
  if (suiteName !== 'benchmark') await checkIndexes();
});
