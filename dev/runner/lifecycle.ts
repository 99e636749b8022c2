import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { SetupError } from './checkPrerequisites';

const cleanupSteps: (() => unknown)[] = [];
let shutdown: Promise<never> | undefined;

/** Steps run in reverse order when the runner ends for any reason. */
export function addCleanupStep(step: () => unknown): void {
  cleanupSteps.unshift(step);
}

async function runCleanupAndExit(exitCode: number): Promise<never> {
  for (const step of cleanupSteps) await step();
  process.exit(exitCode);
}

function shutDown(exitCode: number): Promise<never> {
  shutdown ??= runCleanupAndExit(exitCode);
  return shutdown;
}

/** Starts a process that is interrupted, and awaited, when the runner ends. */
export function startProcess(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  const exit = once(child, 'exit');
  addCleanupStep(() => {
    child.kill('SIGINT');
    return exit;
  });
  return child;
}

export async function runProcess(command: string, args: string[], options?: SpawnOptions): Promise<void> {
  const [exitCode] = await once(startProcess(command, args, options), 'exit');
  if (exitCode !== 0) throw new SetupError(`\`${command} ${args.join(' ')}\` exited with code ${exitCode}.`);
}

/** Runs `main`, then cleans up and exits. Ctrl-C does the same. */
export function runMain(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(130));
  main().then(
    () => shutDown(0),
    (error: unknown) => {
      if (!shutdown) console.error(error instanceof SetupError ? error.message : error);
      return shutDown(1);
    },
  );
}
