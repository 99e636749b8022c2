import type { ReactNode } from 'react';

import { MessageState } from '@/components/ui/MessageState';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { EXPORT_LINK_LIFETIME_HOURS } from '@/domain/privacy/commands';
import { useExportChildDataMutation } from '@/store/privacyApi';

import { ConfirmationForm } from './ConfirmationForm';

export interface ChildSheetProps {
  childId: string;
  username: string;
  onClose: () => void;
}

export function ExportSheet({ childId, username, onClose }: ChildSheetProps): ReactNode {
  const [exportData, { isSuccess, isLoading, error }] = useExportChildDataMutation();

  return (
    <Sheet isVisible title={`Export ${username}’s data`} onClose={onClose}>
      {isSuccess ? (
        <MessageState
          pose="cheer"
          title="Check your e-mail"
          message={`We sent you a download link. It works for ${EXPORT_LINK_LIFETIME_HOURS} hours.`}
          action={{ label: 'Done', onPress: onClose }}
        />
      ) : (
        <ConfirmationForm
          confirmLabel="Send download link"
          isLoading={isLoading}
          error={error}
          onConfirm={(code) => void exportData({ childId, code })}
        >
          <SettingsRow
            icon="document-text"
            tint="blue"
            title="A summary to read"
            subtitle="Posts, comments and messages"
          />
          <SettingsRow icon="images" tint="peach" title="Every picture" subtitle="At full size" />
          <SettingsRow
            icon="folder-open"
            tint="green"
            title="The full records"
            subtitle="Without other children’s words"
          />
        </ConfirmationForm>
      )}
    </Sheet>
  );
}
