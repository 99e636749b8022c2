import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import type { ModeratorTabParamList } from '@/constants/routes';

import { ManageChallengesScreen } from '../challenges/ManageChallengesScreen';
import { ReviewScreen } from '../moderation/ReviewScreen';
import { ContentScreen } from '../staffContent/ContentScreen';
import { UsersScreen } from '../staffUsers/UsersScreen';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<ModeratorTabParamList>();

const TAB_ICONS: Record<keyof ModeratorTabParamList, [IconName, IconName]> = {
  Review: ['file-tray-full-outline', 'file-tray-full'],
  Challenges: ['trophy-outline', 'trophy'],
  Content: ['create-outline', 'create'],
  Users: ['people-outline', 'people'],
};

export function ModeratorTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tabs.Screen name="Review" component={ReviewScreen} />
      <Tabs.Screen name="Challenges" component={ManageChallengesScreen} />
      <Tabs.Screen name="Content" component={ContentScreen} />
      <Tabs.Screen name="Users" component={UsersScreen} />
    </Tabs.Navigator>
  );
}
