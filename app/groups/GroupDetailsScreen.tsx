import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FeatureNotice } from '@/components/FeatureNotice';
import { FeedList } from '@/components/posts/FeedList';
import { Button } from '@/components/ui/Button';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import type { Group } from '@/domain/groups/schema';

import { GroupLoader } from './GroupLoader';
import { GroupMenuButton } from './GroupMenuButton';
import { GroupSummary } from './GroupSummary';
import { MemberList } from './MemberList';

const SEGMENTS = [
  { value: 'posts', label: 'Posts' },
  { value: 'members', label: 'Members' },
] as const;

function GroupDetails({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const canPost = getFeatureDenial(useAccount(), 'posting') === null;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('posts');
  const groupId = group.id;

  const listHeader = (
    <Gutter style={styles.listHeader}>
      <GroupSummary group={group} />
      {canPost && (
        <Button label="Make a post" icon="brush" onPress={() => navigation.navigate('Create', { groupId })} />
      )}
      <FeatureNotice feature="posting" />
      <SegmentedControl segments={SEGMENTS} selectedValue={segment} onSelect={setSegment} />
    </Gutter>
  );

  return (
    <Screen
      header={
        <StackHeader>
          <GroupMenuButton group={group} isMember />
        </StackHeader>
      }
    >
      {segment === 'posts' ? (
        <FeedList
          feed={{ kind: 'group', groupId }}
          header={listHeader}
          empty={{ pose: 'paint', title: 'No posts yet', message: 'Only members see what’s shared here.' }}
        />
      ) : (
        <MemberList groupId={groupId} header={listHeader} />
      )}
    </Screen>
  );
}

export function GroupDetailsScreen({ route }: ScreenProps<'GroupDetails'>): ReactNode {
  return (
    <GroupLoader groupId={route.params.groupId}>{(group) => <GroupDetails group={group} />}</GroupLoader>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.sm },
});
