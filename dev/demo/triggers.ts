import type { DocumentReference } from 'firebase-admin/firestore';

import { waitUntil } from '@/tests/support/waitUntil';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../endpoints';

let areTriggersPaused = false;

async function setBackgroundTriggers(action: 'enable' | 'disable'): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${PORTS.emulatorHub}/functions/${action}BackgroundTriggers`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} answered with status ${response.status}.`);
  areTriggersPaused = action === 'disable';
}

/** Lets `action` backdate documents, by screening them itself at a time of its choice. */
export async function runWithTriggersPaused<Result>(action: () => Promise<Result>): Promise<Result> {
  await setBackgroundTriggers('disable');
  try {
    return await action();
  } finally {
    await setBackgroundTriggers('enable');
  }
}

/**
 * Resolves once a new document is screened: by its trigger, or by `screenDirectly` where no trigger
 * runs. Doing both would cost an emulator lock timeout.
 */
export async function completeScreening(
  reference: Pick<DocumentReference, 'get' | 'path'>,
  screenDirectly: () => Promise<void>,
): Promise<void> {
  if (areTriggersPaused || process.env.GCLOUD_PROJECT !== PROJECT_ID) return screenDirectly();
  // Polled, because an emulator listener can miss an update that lands while it starts.
  await waitUntil(
    async () => (await reference.get()).get('isScreened'),
    `the screening of ${reference.path}`,
  );
}
