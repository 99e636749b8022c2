import type { ReactNode } from 'react';

import { useBlockUserMutation } from '@/store/friendsApi';

import { ErrorNote } from '../errors';
import { Button } from '../ui/Button';
import { SettingsRow } from '../ui/SettingsRow';

interface BlockFormProps {
  userId: string;
  username: string;
  /** Called once the server has stored the block. */
  onDone: () => void;
}

/** Explains blocking and asks for confirmation. Content for a Sheet. */
export function BlockForm({ userId, username, onDone }: BlockFormProps): ReactNode {
  const [blockUser, { error, isLoading }] = useBlockUserMutation();

  const submitBlock = async (): Promise<void> => {
    const result = await blockUser({ userId });
    if (!result.error) onDone();
  };

  return (
    <>
      <SettingsRow
        icon="eye-off"
        tint="violet"
        title="You won’t see each other"
        subtitle="If you’re friends, that ends too."
      />
      <SettingsRow icon="notifications-off" tint="blue" title="We won’t tell them" />
      <SettingsRow
        icon="arrow-undo"
        tint="green"
        title="You can change your mind"
        subtitle="Unblock them in Settings."
      />
      <ErrorNote error={error} />
      <Button
        label={`Block ${username}`}
        tone="danger"
        isLoading={isLoading}
        onPress={() => void submitBlock()}
      />
    </>
  );
}
