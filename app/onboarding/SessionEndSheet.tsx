import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { MascotNote } from '@/components/ui/MascotNote';
import { Sheet } from '@/components/ui/Sheet';
import { type ErrorMessage, getErrorMessage } from '@/constants/errorMessages';
import { useAppDispatch, useAppSelector } from '@/store';
import { endReasonDismissed, type SessionEndReason } from '@/store/sessionSlice';

const END_MESSAGES: Record<SessionEndReason, ErrorMessage> = {
  banned: getErrorMessage({ code: 'banned' }),
  sessionEnded: getErrorMessage({ code: 'sessionEnded' }),
  consentRefused: {
    title: 'Not this time',
    message: 'Your grown-up didn’t say yes, so we erased the account. You can talk with them and try again.',
  },
  accountDeleted: {
    title: 'This account was deleted',
    message: 'Everything in it is erased. If that’s a surprise, talk with your grown-up.',
  },
};

/** Tells the user why the app signed them out. */
export function SessionEndSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const endReason = useAppSelector(({ session }) => session.endReason);
  if (endReason === null) return null;

  const { title, message } = END_MESSAGES[endReason];
  const closeSheet = (): void => void dispatch(endReasonDismissed());
  return (
    <Sheet isVisible title={title} onClose={closeSheet}>
      <MascotNote pose="oops" tint="warm" message={message} />
      <Button label="OK" onPress={closeSheet} />
    </Sheet>
  );
}
