import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/constants/errorMessages';
import { useAccount } from '@/context/AccountContext';
import { type Feature, getFeatureDenial } from '@/domain/accounts/permissions';

import { LinkParentButton } from './LinkParentButton';
import { Banner } from './ui/Banner';

function formatMuteEnd(mutedUntil: number): string {
  return format(mutedUntil, isToday(mutedUntil) ? "h:mm a 'today'" : "EEEE, MMMM d 'at' h:mm a");
}

/** Says why the user cannot use `feature`. Renders nothing when they can. */
export function FeatureNotice({ feature }: { feature: Feature }): ReactNode {
  const account = useAccount();
  const code = getFeatureDenial(account, feature);
  if (code === null) return null;

  const { title, message } = getErrorMessage({ code });
  if (code === 'parentMissing') {
    return (
      <>
        <Banner icon="people" tint="green" title={`${title}.`} message={message} />
        <LinkParentButton />
      </>
    );
  }
  return code === 'muted' && account.mutedUntil !== null ? (
    <Banner
      icon="time"
      tint="yellow"
      title={`${title} until ${formatMuteEnd(account.mutedUntil)}.`}
      message={message}
    />
  ) : (
    <Banner icon="lock-closed" tint="violet" title={`${title}.`} message={message} />
  );
}
