import type { ReactNode } from 'react';

import { useAppSelector } from '@/store';

import { Banner } from './ui/Banner';

export function OfflineBanner({ message = 'You can still draw.' }: { message?: string }): ReactNode {
  const isOnline = useAppSelector(({ session }) => session.isOnline);
  return isOnline ? null : (
    <Banner icon="cloud-offline" tint="blue" title="You’re offline." message={message} />
  );
}
