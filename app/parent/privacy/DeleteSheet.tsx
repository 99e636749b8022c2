import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { MessageState } from '@/components/ui/MessageState';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/context/ServicesContext';
import { useAppDispatch } from '@/store';
import { childDeleted, useDeleteChildAccountMutation } from '@/store/privacyApi';

import { ConfirmationForm } from './ConfirmationForm';
import type { ChildSheetProps } from './ExportSheet';

export function DeleteSheet({ childId, username, onClose }: ChildSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { parentAuthenticator } = useServices();
  const [deleteAccount, { data: result, isLoading, isUninitialized, error }] =
    useDeleteChildAccountMutation();

  function closeSheet(): void {
    if (isLoading) return;
    onClose();
    if (result?.isParentDeleted) void parentAuthenticator.signOut();
    // Also after an error: a request that timed out can still have deleted the account.
    else if (!isUninitialized) dispatch(childDeleted);
  }

  return (
    <Sheet isVisible title={result ? 'Account deleted' : `Delete ${username}?`} onClose={closeSheet}>
      {result ? (
        <MessageState
          pose="wave"
          title={`Goodbye, ${username}`}
          message={
            result.isParentDeleted
              ? 'We’re erasing their data now. That was your only child here, so your own account is deleted too, and you’ll be signed out.'
              : 'No one can see what they shared, and we’re erasing their data now.'
          }
          action={{ label: 'Done', onPress: closeSheet }}
        />
      ) : (
        <ConfirmationForm
          confirmLabel="Delete forever"
          isDestructive
          isLoading={isLoading}
          error={error}
          onConfirm={(code) => void deleteAccount({ childId, code })}
        >
          <Banner
            icon="warning"
            tint="pink"
            title="This can’t be undone."
            message="To keep a copy, export and download their data first."
          />
          <SettingsRow icon="log-out" tint="blue" title="Signed out at once" subtitle="On every device" />
          <SettingsRow
            icon="trash"
            tint="pink"
            title="Everything is erased"
            subtitle="Posts, pictures, messages and scores"
          />
          <SettingsRow
            icon="people"
            tint="green"
            title="Their Groups carry on"
            subtitle="Another member takes over"
          />
        </ConfirmationForm>
      )}
    </Sheet>
  );
}
