import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

/** The error beside a field. Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  ) : null;
}
