import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedList } from '@/components/posts/FeedList';
import { IconButton } from '@/components/ui/IconButton';
import { StatCard } from '@/components/ui/StatCard';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { toAuthor } from '@/domain/accounts/schema';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchUser } from '@/services/users';

import { ProfileFrame, ProfileHeader } from './ProfileHeader';

export function MeScreen(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const { badges = [], postCount = 0 } = useLiveQuery(watchUser, account.id).data ?? {};

  return (
    <ProfileFrame avatarId={account.avatarId}>
      <FeedList
        feed={{ kind: 'own' }}
        isGrid
        header={
          <ProfileHeader
            author={toAuthor(account)}
            badges={badges}
            rightAction={
              <IconButton
                label="Settings"
                icon="settings-sharp"
                background="background"
                onPress={() => navigation.navigate('Settings')}
              />
            }
          >
            <View style={styles.statistics}>
              <StatCard value={postCount} label="Creations" />
              <StatCard value={account.friendIds.length} label="Friends" />
              <StatCard value={badges.length} label="Badges" />
            </View>
          </ProfileHeader>
        }
        empty={{ pose: 'paint', title: 'Your gallery is waiting', message: 'What you share shows up here.' }}
      />
    </ProfileFrame>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', gap: SPACING.sm },
});
