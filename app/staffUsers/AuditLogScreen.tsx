import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

import { AuditList } from './AuditList';

export function AuditLogScreen(): ReactNode {
  return (
    <Screen background="surface" header={<StackHeader title="Audit log" background="surface" />}>
      <AuditList subjectId={null} />
    </Screen>
  );
}
