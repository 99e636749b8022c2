import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore, setLogLevel } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  /** The origin that serves the functions, with no trailing slash. */
  functionsUrl: string;
}

// Firestore logs each lost connection as an error. Being offline is normal here, and the screens show it.
setLogLevel('silent');

/** Each `name` is a Firebase app with a sign-in of its own. */
export function createFirebaseClient(
  name: string,
  { options, functionsUrl }: FirebaseSettings,
  persistence: Persistence,
): FirebaseClient {
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsUrl),
  };
}
