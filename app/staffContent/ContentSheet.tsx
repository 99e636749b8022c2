import { type ReactNode, useState } from 'react';

import { ContentStatePill } from '@/components/catalogue/ContentStatePill';
import { ErrorNote } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';

import type { ContentEntry } from './ContentRow';

const STATE_CHANGES = {
  withdraw: { label: 'Withdraw', icon: 'eye-off', tone: 'caution', toastTitle: 'Withdrawn from Discover' },
  republish: { label: 'Publish again', icon: 'eye', tone: 'success', toastTitle: 'Back in Discover' },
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
  const changeState = ({ type, sendRequest }: NonNullable<typeof stateChange>): void => {
    const toast = { kind: 'success', title: STATE_CHANGES[type].toastTitle, message: entry.title } as const;
    setRequest({ isLoading: true });
    sendRequest().then(
      () => closeAndRun(() => showToast(toast)),
      (error: unknown) => setRequest({ error }),
    );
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
          onPress={() => changeState(stateChange)}
        />
      )}
    </Sheet>
  );
}
