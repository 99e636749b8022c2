import type { ErrorCode } from '../errors';

import { isInQuietWindow } from './quietHours';
import type { Account } from './schema';

export type Feature = 'posting' | 'readingChat' | 'sendingChat' | 'filters' | 'sharingSelfies';

/** Returns why `account` may not use `feature`, or null. `firestore.rules` enforces the same. */
export function getFeatureDenial(account: Account, feature: Feature, now = Date.now()): ErrorCode | null {
  const { status, toggles } = account;
  if (status === 'pending_consent') return 'consentPending';
  if (status === 'banned' || status === 'deleted') return 'banned';

  const quietDenial = isInQuietWindow(account.quietWindow, now) ? 'quietHours' : null;
  const temporaryDenial = status === 'muted' ? 'muted' : quietDenial;
  switch (feature) {
    case 'posting':
      return toggles.posting ? temporaryDenial : 'postingOff';
    case 'readingChat':
      return toggles.chat ? null : 'chatOff';
    case 'sendingChat':
      return toggles.chat ? temporaryDenial : 'chatOff';
    case 'filters':
      return toggles.filters ? null : 'filtersOff';
    case 'sharingSelfies':
      return (
        getFeatureDenial(account, 'filters', now) ??
        getFeatureDenial(account, 'posting', now) ??
        (account.hasSelfieConsent ? null : 'selfieFormMissing')
      );
  }
}
