import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';

import { UserRecordPane } from './UserRecordPane';

export function UserRecordScreen({ route }: ScreenProps<'UserRecord'>): ReactNode {
  const isWide = useIsWideWindow();
  return (
    <Screen
      background="surface"
      isFullWidth
      header={<StackHeader title="User record" background="surface" />}
    >
      <UserRecordPane userId={route.params.userId} hasTwoColumns={isWide} />
    </Screen>
  );
}
