// Importing this module first points `functions/src` at the emulators and the local SMTP server.
import { getFunctionsUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from './endpoints';

export const LOCAL_SECRETS = {
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}?ignoreTLS=true`,
  HASH_SECRET: 'local-development-only-hash-secret',
};

Object.assign(process.env, LOCAL_SECRETS, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  // Google's libraries otherwise probe the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  FUNCTIONS_URL: getFunctionsUrl(LOOPBACK_HOST),
  MAIL_FROM: 'Doodlecove <hello@doodlecove.example>',
  OPERATOR_NAME: 'Doodlecove Demo',
  OPERATOR_CONTACT: '1 Example Street, Springfield · 555-0100 · privacy@doodlecove.example',
});
