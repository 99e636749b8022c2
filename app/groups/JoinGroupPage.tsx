import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorNote } from '@/components/errors';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { type Group, GROUP_LIMITS } from '@/domain/groups/schema';
import { useJoinGroupMutation } from '@/store/groupsApi';

import { GroupMenuButton } from './GroupMenuButton';
import { GroupSummary } from './GroupSummary';

/** What a non-member sees of a Group. */
export function JoinGroupPage({ group }: { group: Group }): ReactNode {
  const { id: userId } = useAccount();
  const [joinGroup, { isLoading, error }] = useJoinGroupMutation();
  const isFull = group.memberCount >= GROUP_LIMITS.maxMembers;

  return (
    <ScrollScreen
      header={
        <StackHeader>
          {group.authorId !== userId && <GroupMenuButton group={group} isMember={false} />}
        </StackHeader>
      }
      footer={
        <>
          <ErrorNote error={isFull ? { code: 'groupFull' } : error} />
          <Button
            label="Join Group"
            icon="add"
            disabled={isFull}
            isLoading={isLoading}
            onPress={() => void joinGroup({ groupId: group.id })}
          />
        </>
      }
    >
      <GroupSummary group={group} />
      <Card style={styles.card}>
        <SettingsRow
          icon="chatbubbles"
          tint="blue"
          title="Chat together"
          subtitle="With words, stickers and GIFs"
        />
        <SettingsRow
          icon="images"
          tint="peach"
          title="Share your art"
          subtitle="Only members see the posts"
        />
        <SettingsRow
          icon="shield-checkmark"
          tint="green"
          title="Kind and safe"
          subtitle="Every message is checked first"
        />
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
