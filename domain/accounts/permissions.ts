import type { ErrorCode } from '../errors';
import type { Account } from './schema';

export type Feature = 'posting' | 'readingChat' | 'sendingChat' | 'filters' | 'sharingSelfies';

/** Returns why `account` may not use `feature`, or null. `firestore.rules` enforces the same. */
export function getFeatureDenial(account: Account, feature: Feature): ErrorCode | null {
  const { status, toggles } = account;
  if (status === 'pending_consent') return 'consentPending';
  if (status === 'banned' || status === 'deleted') return 'banned';

  const muteDenial = status === 'muted' ? 'muted' : null;
  switch (feature) {
    case 'posting':
      return toggles.posting ? muteDenial : 'postingOff';
    case 'readingChat':
      return toggles.chat ? null : 'chatOff';
    case 'sendingChat':
      return toggles.chat ? muteDenial : 'chatOff';
    case 'filters':
      return toggles.filters ? null : 'filtersOff';
    case 'sharingSelfies':
      return (
        getFeatureDenial(account, 'filters') ??
        getFeatureDenial(account, 'posting') ??
        (account.hasSelfieConsent ? null : 'selfieFormMissing')
      );
  }
}
