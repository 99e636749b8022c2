import { createWriteStream, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import firebaseConfig from '@/firebase.json';

import { LOCAL_SECRETS } from '../backendEnvironment';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../endpoints';

import { checkPrerequisites, SetupError } from './checkPrerequisites';
import { addCleanupStep, runProcess, startProcess } from './lifecycle';

export const DATA_DIRECTORY = path.resolve('dev/.data');
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const LOG_PATH = path.join(DATA_DIRECTORY, 'emulators.log');
const CLI_CONFIG_DIRECTORY = path.join(DATA_DIRECTORY, 'config');
/** Beside firebase.json, because the CLI resolves paths against the config file's directory. */
const GENERATED_CONFIG_PATH = '.firebase.local.json';

interface BackendOptions {
  /** The address to listen on. A phone needs more than loopback. */
  host: string;
  /** Whether the data is saved on exit and loaded on start. */
  isPersistent: boolean;
  /** Whether the chat benchmark's baseline trigger is loaded, as a codebase of its own. */
  hasBareTrigger?: boolean;
}

function writeEmulatorFiles({ host, hasBareTrigger }: BackendOptions): void {
  const bareTrigger = {
    codebase: 'benchmark',
    source: 'functions/benchmark',
    runtime: firebaseConfig.functions.runtime,
  };
  const config = {
    ...firebaseConfig,
    functions: [firebaseConfig.functions, ...(hasBareTrigger ? [bareTrigger] : [])],
  };
  writeFileSync(GENERATED_CONFIG_PATH, JSON.stringify(config).replaceAll(LOOPBACK_HOST, host));
  // Without this file the emulator asks Secret Manager.
  writeFileSync(
    'functions/.secret.local',
    Object.entries(LOCAL_SECRETS)
      .map(([name, value]) => `${name}="${value}"\n`)
      .join(''),
  );
  // A CLI config of our own holds no login, and a recent fetch time stops the message-of-the-day request.
  mkdirSync(path.join(CLI_CONFIG_DIRECTORY, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(CLI_CONFIG_DIRECTORY, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

function getPersistenceArguments(): string[] {
  const exportDirectory = path.join(DATA_DIRECTORY, 'emulators');
  return [
    `--export-on-exit=${exportDirectory}`,
    ...(existsSync(exportDirectory) ? [`--import=${exportDirectory}`] : []),
  ];
}

function startEmulators(options: BackendOptions): Promise<void> {
  writeEmulatorFiles(options);
  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${GENERATED_CONFIG_PATH}`,
      ...(options.isPersistent ? getPersistenceArguments() : []),
    ],
    {
      // In its own process group it gets one SIGINT, from us; a second one would skip the export.
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY,
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
  );

  const log = createWriteStream(LOG_PATH);
  return new Promise((resolve, reject) => {
    const rejectWithLogPath = (): void =>
      reject(new SetupError(`The emulators did not start. See ${LOG_PATH}.`));
    emulators.on('exit', rejectWithLogPath);
    if (!emulators.stdout) return;
    createInterface(emulators.stdout).on('line', (line) => {
      log.write(`${stripVTControlCharacters(line)}\n`);
      if (line.includes('Failed to load function definition')) rejectWithLogPath();
      if (line.includes('All emulators ready')) resolve();
    });
  });
}

async function startMailServer({ host, isPersistent }: BackendOptions): Promise<void> {
  const { MailDev } = await import('maildev');
  const mailServer = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: PORTS.smtp,
    webIp: host,
    web: PORTS.mailPage,
    silent: true,
    ...(isPersistent && { mailDirectory: path.join(DATA_DIRECTORY, 'mail') }),
  });
  await mailServer.start();
  addCleanupStep(() => mailServer.stop());
}

/** Builds the functions, and starts the emulators and the SMTP server. */
export async function startBackend(options: BackendOptions): Promise<void> {
  await checkPrerequisites();
  console.log('Starting the emulators…');
  await runProcess('tsx', ['scripts/buildFunctions.ts']);
  await Promise.all([startEmulators(options), startMailServer(options)]);
}
