import { type ReactNode, useState } from 'react';

import { ContentStatePill } from '@/components/catalogue/ContentStatePill';
import { ErrorNote } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';

import type { ContentEntry } from './ContentRow';

const STATE_CHANGES = {
  withdraw: { label: 'Withdraw', icon: 'eye-off', tone: 'caution' },
  republish: { label: 'Publish again', icon: 'eye', tone: 'success' },
} as const;

interface ContentSheetProps {
  entry: Pick<ContentEntry, 'title' | 'state'>;
  /** Explains a consequence of the state change, or why there is none. */
  note: string;
  /** Absent when a moderator cannot change the state. */
  stateChange?: { type: keyof typeof STATE_CHANGES; sendRequest: () => Promise<unknown> };
  onPreview: () => void;
  /** Absent when a moderator cannot edit the item. */
  onEdit?: () => void;
  onClose: () => void;
}

/** The actions on one quiz or game. A failed request leaves the sheet open with its reason. */
export function ContentSheet({
  entry,
  note,
  stateChange,
  onPreview,
  onEdit,
  onClose,
}: ContentSheetProps): ReactNode {
  const [request, setRequest] = useState<{ isLoading?: boolean; error?: unknown }>({});

  const closeAndRun = (action: () => void): void => {
    onClose();
    action();
  };
  const changeState = (sendRequest: () => Promise<unknown>): void => {
    setRequest({ isLoading: true });
    sendRequest().then(onClose, (error: unknown) => setRequest({ error }));
  };

  return (
    <Sheet isVisible title={entry.title} onClose={onClose}>
      <ContentStatePill state={entry.state} />
      <SettingsRow
        icon="play"
        tint="violet"
        title="Preview"
        subtitle="Play it as children do"
        onPress={() => closeAndRun(onPreview)}
      />
      {onEdit && (
        <SettingsRow
          icon="create"
          tint="peach"
          title="Edit"
          subtitle="Changes show once you publish them"
          onPress={() => closeAndRun(onEdit)}
        />
      )}
      <AppText variant="secondary" color="textSecondary">
        {note}
      </AppText>
      <ErrorNote error={request.error} />
      {stateChange && (
        <Button
          {...STATE_CHANGES[stateChange.type]}
          isLoading={request.isLoading}
          onPress={() => changeState(stateChange.sendRequest)}
        />
      )}
    </Sheet>
  );
}
