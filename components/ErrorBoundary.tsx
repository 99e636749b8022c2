import type { ReactNode } from 'react';
import { ErrorBoundary as Boundary, type FallbackProps } from 'react-error-boundary';

import { ErrorState } from './errors';
import { ScrollScreen } from './ui/Screen';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ScrollScreen>
      <ErrorState error={{ code: 'serverFailed' }} onRetry={resetErrorBoundary} />
    </ScrollScreen>
  );
}

/** Replaces a tree that fails to render with a friendly screen and a retry. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  return <Boundary FallbackComponent={CrashScreen}>{children}</Boundary>;
}
