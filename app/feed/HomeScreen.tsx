import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import { FeedList } from '@/components/posts/FeedList';
import { Gutter } from '@/components/ui/Gutter';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useNotifications } from '@/hooks/useNotifications';

function NotificationsButton(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useNotifications().data?.filter(({ read }) => !read).length ?? 0;
  return (
    <IconButton
      label={unreadCount > 0 ? `Notifications, ${unreadCount} new` : 'Notifications'}
      icon="notifications"
      color="primaryText"
      background="primaryTint"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

export function HomeScreen(): ReactNode {
  return (
    <Screen
      header={
        <TabHeader title="Doodle*cove*">
          <NotificationsButton />
        </TabHeader>
      }
    >
      <FeedList
        feed={{ kind: 'community', tag: null }}
        header={
          <Gutter>
            <OfflineBanner />
          </Gutter>
        }
        empty={{ pose: 'paint', title: 'Nothing here yet', message: 'Be the first to share a drawing!' }}
      />
    </Screen>
  );
}
