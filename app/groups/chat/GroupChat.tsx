import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { LinkParentButton } from '@/components/LinkParentButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { getErrorMessage } from '@/constants/errorMessages';
import { SIZES, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { createStyles } from '@/context/ThemeContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import type { Group } from '@/domain/groups/schema';
import { useCountMembersAmongQuery } from '@/store/groupsApi';

import { formatCount } from '../formatCount';
import { GroupIcon } from '../GroupIcon';
import { GroupMenuButton } from '../GroupMenuButton';

import { ChatComposer } from './ChatComposer';
import { MessageList } from './MessageList';

function ChatHeader({ group, onOpenPage }: { group: Group; onOpenPage: () => void }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: friendCount = 0 } = useCountMembersAmongQuery({
    groupId: group.id,
    userIds: useAccount().friendIds,
  });

  return (
    <View style={styles.header}>
      <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
      <Touchable label={`About ${group.name}`} onPress={onOpenPage} style={styles.identity}>
        <GroupIcon iconId={group.iconId} size={40} />
        <View style={styles.title}>
          <AppText variant="button" numberOfLines={1}>
            {group.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {formatCount(group.memberCount, 'member')}
            {friendCount > 0 && ` · ${formatCount(friendCount, 'friend')}`}
          </AppText>
        </View>
      </Touchable>
      <GroupMenuButton group={group} isMember onOpenPage={onOpenPage} />
    </View>
  );
}

/** The rules do not end an open listener when chat is turned off; unmounting `MessageList` does. */
export function GroupChat({ group }: { group: Group }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const denial = getFeatureDenial(useAccount(), 'readingChat');
  const openPage = (): void => navigation.navigate('GroupDetails', { groupId: group.id });
  const postsAction = { label: 'See the posts', icon: 'images', onPress: openPage } as const;

  return (
    <Screen header={<ChatHeader group={group} onOpenPage={openPage} />}>
      {denial ? (
        <ScrollView contentContainerStyle={styles.notice}>
          {denial === 'parentMissing' ? (
            <MessageState pose="wave" {...getErrorMessage({ code: denial })}>
              <LinkParentButton />
              <TextButton {...postsAction} />
            </MessageState>
          ) : (
            <MessageState pose="sleep" {...getErrorMessage({ code: denial })} action={postsAction} />
          )}
        </ScrollView>
      ) : (
        <View style={styles.chat}>
          <MessageList groupId={group.id} />
          <ChatComposer groupId={group.id} />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  identity: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  notice: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  chat: { flex: 1, backgroundColor: colors.warm },
}));
