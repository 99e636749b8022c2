import which from 'which';

import { SetupError } from './checkPrerequisites';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new SetupError('Chromium is required, but is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
