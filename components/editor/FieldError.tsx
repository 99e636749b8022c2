import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';

/** The error of a control that is not a text field. */
export function FieldError({ message }: { message?: string }): ReactNode {
  return message ? (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  ) : null;
}
