import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { MascotNote } from '@/components/ui/MascotNote';
import { Sheet } from '@/components/ui/Sheet';
import { getErrorMessage } from '@/constants/errorMessages';
import { useAppDispatch, useAppSelector } from '@/store';
import { endReasonDismissed } from '@/store/sessionSlice';

const CONSENT_REFUSED_MESSAGE = {
  title: 'Not this time',
  message: 'Your grown-up didn’t say yes, so we erased the account. You can talk with them and try again.',
};

/** Tells the user why the app signed them out. */
export function SessionEndSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const endReason = useAppSelector(({ session }) => session.endReason);
  if (endReason === null) return null;

  const { title, message } =
    endReason === 'consentRefused' ? CONSENT_REFUSED_MESSAGE : getErrorMessage({ code: endReason });
  const closeSheet = (): void => void dispatch(endReasonDismissed());
  return (
    <Sheet isVisible title={title} onClose={closeSheet}>
      <MascotNote pose="oops" tint="warm" message={message} />
      <Button label="OK" onPress={closeSheet} />
    </Sheet>
  );
}
