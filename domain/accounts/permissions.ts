import type { ErrorCode } from '../errors';

import { isInQuietWindow } from './quietHours';
import type { Account } from './schema';

export type Feature = 'posting' | 'readingChat' | 'sendingChat' | 'filters' | 'sharingSelfies';

/** Returns why `account` may not use `feature`, or null. `firestore.rules` enforces the same. */
export function getFeatureDenial(account: Account, feature: Feature, now = Date.now()): ErrorCode | null {
  const { status, toggles } = account;
  if (status === 'pending_consent') return 'consentPending';
  if (status === 'banned' || status === 'deleted') return 'banned';

  // A teenager with no parent has chat and selfie sharing off by default, not by anyone's choice.
  const parentDenial = account.role === 'child' && account.parentId === null ? 'parentMissing' : null;
  const quietDenial = isInQuietWindow(account.quietWindow, now) ? 'quietHours' : null;
  const temporaryDenial = status === 'muted' ? 'muted' : quietDenial;
  switch (feature) {
    case 'posting':
      return toggles.posting ? temporaryDenial : 'postingOff';
    case 'readingChat':
      return toggles.chat ? null : (parentDenial ?? 'chatOff');
    case 'sendingChat':
      return toggles.chat ? temporaryDenial : (parentDenial ?? 'chatOff');
    case 'filters':
      return toggles.filters ? null : 'filtersOff';
    case 'sharingSelfies':
      return (
        getFeatureDenial(account, 'filters', now) ??
        getFeatureDenial(account, 'posting', now) ??
        (account.hasSelfieConsent ? null : (parentDenial ?? 'selfieFormMissing'))
      );
  }
}
