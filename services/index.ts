import type { Firestore } from 'firebase/firestore';

import { CommandError } from '@/domain/errors';

import { createCommandSender, type SendCommand } from './commands';
import type { KeyValueStorage } from './deviceStorage';
import type { FileStore } from './fileStore';
import type { FirebaseClient } from './firebase/createFirebaseClient';
import { createMediaStore, type MediaStore } from './mediaStore';
import type { PhotoPicker } from './photoPicker';
import type { Push } from './push';
import { type Authenticator, createAuthenticator } from './session';
import type { WebFrame } from './webFrame';

export type { Firestore };

interface BackendServices {
  firestore: Firestore;
  functionsUrl: string;
  sendCommand: SendCommand;
  mediaStore: MediaStore;
  memberAuthenticator: Authenticator;
  /** Separate and in memory only, so a parent leaves the child signed in and no session behind. */
  parentAuthenticator: Authenticator;
}

export interface DeviceServices {
  /** Holds the signed-in account, with the same lifetime as Firebase's own sign-in. */
  sessionStorage: KeyValueStorage;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  WebFrame: WebFrame;
}

/** All the I/O that an entry point hands to the app. */
export interface Services extends BackendServices, DeviceServices {
  push: Push;
}

export function createBackendServices(
  memberClient: FirebaseClient,
  parentClient: FirebaseClient,
  functionsUrl: string,
): BackendServices {
  async function getIdToken(): Promise<string> {
    await memberClient.auth.authStateReady();
    if (!memberClient.auth.currentUser) throw new CommandError('sessionEnded');
    return memberClient.auth.currentUser.getIdToken();
  }

  return {
    firestore: memberClient.firestore,
    functionsUrl,
    sendCommand: createCommandSender(memberClient, parentClient),
    mediaStore: createMediaStore(functionsUrl, getIdToken),
    memberAuthenticator: createAuthenticator(memberClient),
    parentAuthenticator: createAuthenticator(parentClient),
  };
}
