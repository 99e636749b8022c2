import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import type { MemberTabParamList } from '@/constants/routes';
import { useAccount } from '@/context/AccountContext';
import { useResultSync } from '@/hooks/useResultSync';

import { useResumeSelfie } from '../create/selfie/useResumeSelfie';
import { usePublishQueue } from '../create/usePublishQueue';
import { DiscoverScreen } from '../discover/DiscoverScreen';
import { HomeScreen } from '../feed/HomeScreen';
import { GroupsScreen } from '../groups/GroupsScreen';
import { usePushBanners, useRefreshOnModeration } from '../notifications/useNotificationEffects';
import { MeScreen } from '../profile/MeScreen';
import { useQuietHoursScreen } from '../quietHours/useQuietHoursScreen';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<MemberTabParamList>();

const TAB_ICONS: Record<keyof MemberTabParamList, [IconName, IconName]> = {
  Home: ['home-outline', 'home'],
  Discover: ['compass-outline', 'compass'],
  Groups: ['chatbubbles-outline', 'chatbubbles'],
  Me: ['happy-outline', 'happy'],
};

export function MemberTabs(): ReactNode {
  const navigation = useNavigation();
  const { role } = useAccount();
  usePublishQueue();
  useResumeSelfie();
  useResultSync();
  useQuietHoursScreen();
  usePushBanners();
  useRefreshOnModeration();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <TabBar {...props} icons={TAB_ICONS} onCreate={() => navigation.navigate('Create')} />
      )}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      {role === 'child' && <Tabs.Screen name="Groups" component={GroupsScreen} />}
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
