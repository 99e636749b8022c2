import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';

import { AuditList } from './AuditList';

export function AuditLogScreen(): ReactNode {
  return (
    <Screen background="surface" isFullWidth header={<StackHeader title="Audit log" background="surface" />}>
      <AuditList subjectId={null} hasTimeColumn={useIsWideWindow()} />
    </Screen>
  );
}
