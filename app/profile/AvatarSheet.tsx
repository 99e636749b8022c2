import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AvatarPicker } from '@/components/AvatarPicker';
import { ErrorNote } from '@/components/errors';
import { Button } from '@/components/ui/Button';
import { Gutter } from '@/components/ui/Gutter';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useSetAvatarMutation } from '@/store/usersApi';

export function AvatarSheet({ onClose }: { onClose: () => void }): ReactNode {
  const account = useAccount();
  const [avatarId, setAvatarId] = useState(account.avatarId);
  const [setAvatar, { error, isLoading }] = useSetAvatarMutation();

  const saveAvatar = async (): Promise<void> => {
    const result = await setAvatar({ avatarId });
    if (!result.error) onClose();
  };

  return (
    <Sheet isVisible title="Pick your avatar" isScrollable={false} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.avatars}>
        <AvatarPicker selectedId={avatarId} onSelect={setAvatarId} />
      </ScrollView>
      <Gutter style={styles.footer}>
        <ErrorNote error={error} />
        <Button label="That’s me!" isLoading={isLoading} onPress={() => void saveAvatar()} />
      </Gutter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  avatars: { paddingHorizontal: SPACING.gutter },
  footer: { paddingTop: SPACING.md, paddingBottom: SPACING.gutter },
});
