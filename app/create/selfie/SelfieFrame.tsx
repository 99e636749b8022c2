import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';

export function SelfieFrame({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <ScrollScreen background="warm" header={<StackHeader title="Selfie" background="warm" />} footer={footer}>
      {children}
    </ScrollScreen>
  );
}
