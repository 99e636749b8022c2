import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { createFirebaseClient, type FirebaseClient } from '@/services/firebase/createFirebaseClient';

import { getFunctionsUrl, PORTS, PROJECT_ID } from './endpoints';

export function createEmulatorClient(name: string, host: string, persistence: Persistence): FirebaseClient {
  const settings = {
    options: { projectId: PROJECT_ID, apiKey: 'demo-key' },
    functionsUrl: getFunctionsUrl(host),
  };
  const client = createFirebaseClient(name, settings, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, PORTS.firestore);
  return client;
}
