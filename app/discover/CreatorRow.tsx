import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Shelf } from '@/components/catalogue/Shelf';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { User } from '@/domain/accounts/schema';

export function CreatorRow({ creators }: { creators: User[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <Shelf
      title="Creators"
      items={creators}
      onSeeAll={() => navigation.navigate('CreatorList')}
      renderItem={({ id, username, avatarId }) => (
        <Touchable
          label={username}
          onPress={() => navigation.navigate('Profile', { userId: id })}
          style={styles.creator}
        >
          <Avatar avatarId={avatarId} size={66} isCreator />
          <AppText variant="captionStrong" numberOfLines={2} isCentered>
            {username}
          </AppText>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  creator: { width: 70, alignItems: 'center', gap: SPACING.xs + 2 },
});
