import type { ReactNode } from 'react';

import { MessageState } from '@/components/ui/MessageState';
import { ScrollScreen } from '@/components/ui/Screen';

import { AppShell } from './AppShell';

/** Shown to whoever built the app without its Firebase settings. */
export function MissingConfigurationApp({ missingNames }: { missingNames: string[] }): ReactNode {
  return (
    <AppShell>
      <ScrollScreen>
        <MessageState
          pose="oops"
          title="This build isn’t set up"
          message={`Set these variables and build again:\n${missingNames.join('\n')}`}
        />
      </ScrollScreen>
    </AppShell>
  );
}
