/** The `demo-` prefix keeps the emulators from contacting any real project. */
export const PROJECT_ID = 'demo-doodlecove';

/** The emulators' ports are also in firebase.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  emulatorHub: 4400,
  smtp: 1025,
  mailPage: 1080,
  testLogins: 8090,
  preview: 8081,
};

export const LOOPBACK_HOST = '127.0.0.1';

export function getFunctionsUrl(host: string): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
}
