import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { StatusBanners } from '@/components/StatusBanners';
import { Gutter } from '@/components/ui/Gutter';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { GROUP_LIST_MAX_AGE_SECONDS, useListGroupsByOwnersQuery } from '@/store/groupsApi';

import { GroupSearch } from './GroupSearch';
import { MyGroupsList } from './MyGroupsList';
import { PublicGroupsList } from './PublicGroupsList';

const SEGMENTS = [
  { value: 'mine', label: 'My Groups' },
  { value: 'friends', label: 'Friends’' },
  { value: 'search', label: 'Search' },
] as const;

function FriendsGroupsList({ header, onSearch }: { header: ReactNode; onSearch: () => void }): ReactNode {
  const source = useListGroupsByOwnersQuery(useAccount().friendIds, {
    refetchOnMountOrArgChange: GROUP_LIST_MAX_AGE_SECONDS,
  });
  return (
    <PublicGroupsList
      source={source}
      header={header}
      empty={{
        pose: 'think',
        title: 'No friends’ Groups yet',
        message: 'When a friend starts a Group, it shows up here.',
        action: { label: 'Search Groups', icon: 'search', onPress: onSearch },
      }}
    />
  );
}

export function GroupsScreen(): ReactNode {
  const navigation = useNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('mine');
  const banners = (
    <Gutter>
      <StatusBanners />
    </Gutter>
  );

  return (
    <Screen
      header={
        <TabHeader title="Groups">
          <IconButton
            label="New Group"
            icon="add"
            color="primaryText"
            background="primaryTint"
            onPress={() => navigation.navigate('CreateGroup')}
          />
        </TabHeader>
      }
    >
      <Gutter style={styles.segments}>
        <SegmentedControl segments={SEGMENTS} selectedValue={segment} onSelect={setSegment} />
      </Gutter>
      {segment === 'mine' && <MyGroupsList header={banners} />}
      {segment === 'friends' && <FriendsGroupsList header={banners} onSearch={() => setSegment('search')} />}
      {segment === 'search' && <GroupSearch header={banners} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingBottom: SPACING.sm },
});
