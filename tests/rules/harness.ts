// Importing this module gives the test file a project of its own, with the real rules loaded.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '@/dev/endpoints';
import { buildAccount } from '@/functions/src/accounts/accountRecords';

export const RULES = readFileSync('firestore.rules', 'utf8');

const ALL_TOGGLES_ON = { chat: true, posting: true, filters: true };

const PROJECT_ID = `demo-rules-${randomUUID().slice(0, 8)}`;

// A client takes about 50 ms to start, and `withSecurityRulesDisabled` starts one on each call.
const seedClient = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'seed'));
connectFirestoreEmulator(seedClient, LOOPBACK_HOST, PORTS.firestore, { mockUserToken: 'owner' });

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs every denied write, which most of these tests expect.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { rules: RULES },
  });
});

afterAll(async () => {
  await environment.clearFirestore();
  await Promise.all([environment.cleanup(), deleteApp(seedClient.app)]);
});

export function seedDocument(path: string, data: object) {
  return setDoc(doc(seedClient, path), data);
}

/** Seeds an active child with every toggle on, overridden by `fields`, and returns a client signed in as it. */
export async function createUser({ toggles = {}, ...fields } = {}) {
  const id = randomUUID();
  const account = { role: 'child', toggles: { ...ALL_TOGGLES_ON, ...toggles }, ...fields };
  await seedDocument(`accounts/${id}`, buildAccount(account, Date.now()));
  return { id, firestore: environment.authenticatedContext(id, { sessionVersion: 1 }).firestore() };
}

const CALLER_FACTORIES = {
  'a signed-out client': () => ({
    id: randomUUID(),
    firestore: environment.unauthenticatedContext().firestore(),
  }),
  'a user without an account': () => {
    const id = randomUUID();
    return { id, firestore: environment.authenticatedContext(id, { sessionVersion: 1 }).firestore() };
  },
  'a child': () => createUser(),
  'a muted child': () => createUser({ status: 'muted' }),
  'a pending child': () => createUser({ status: 'pending_consent' }),
  'a banned child': () => createUser({ status: 'banned' }),
  'a deleted child': () => createUser({ status: 'deleted' }),
  'a child with a stale session': () => createUser({ sessionVersion: 2 }),
  'a creator': () => createUser({ role: 'creator' }),
  'a parent': () => createUser({ role: 'parent' }),
  'a moderator': () => createUser({ role: 'moderator' }),
  'a moderator with a stale session': () => createUser({ role: 'moderator', sessionVersion: 2 }),
};

type CallerName = keyof typeof CALLER_FACTORIES;

export const MEMBERS: CallerName[] = ['a child', 'a muted child', 'a creator'];

export function listCallersExcept(...allowedCallers: CallerName[]) {
  return (Object.keys(CALLER_FACTORIES) as CallerName[]).filter((name) => !allowedCallers.includes(name));
}

const sharedCallers = {};

/** Only members can write, so a file's tests share each other caller and no state passes between them. */
export async function createCaller(name: CallerName) {
  if (MEMBERS.includes(name)) return CALLER_FACTORIES[name]();
  sharedCallers[name] ??= CALLER_FACTORIES[name]();
  return sharedCallers[name];
}

/** Creates a document as the app does: in one batch with the user's throttle for that collection. */
export function createThrottled(user, collectionName: string, documentId: string, data: object) {
  return writeBatch(user.firestore)
    .set(doc(user.firestore, collectionName, documentId), data)
    .set(doc(user.firestore, `accounts/${user.id}/throttles/${collectionName}`), {
      documentId,
      writtenAt: serverTimestamp(),
    })
    .commit();
}

export function expectDenied(request: Promise<unknown>) {
  return expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}
