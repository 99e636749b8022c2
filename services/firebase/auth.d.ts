import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this on React Native, but its default typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
