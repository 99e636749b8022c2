import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorNote, ErrorState } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import type { ErrorCode } from '@/domain/errors';
import { GROUP_LIMITS, OWNED_GROUP_STATES } from '@/domain/groups/schema';
import { useMyGroups } from '@/hooks/useMyGroups';

import { GroupIcon } from './GroupIcon';
import { GroupIconPicker } from './GroupIconPicker';
import { TopicChips } from './TopicChips';
import { useGroupForm } from './useGroupForm';

/** Returns the refusal that the server would give, so that the child learns it before typing. */
function useCreationDenial(): ErrorCode | null {
  const account = useAccount();
  const ownedGroups =
    useMyGroups().data?.filter(
      ({ ownerId, state }) => ownerId === account.id && OWNED_GROUP_STATES.includes(state),
    ) ?? [];
  return (
    getFeatureDenial(account, 'posting') ??
    (ownedGroups.length >= GROUP_LIMITS.maxOwnedGroups ? 'groupLimit' : null)
  );
}

export function CreateGroupScreen(): ReactNode {
  const navigation = useNavigation();
  const { groupId, values, fieldErrors, hasText, request, setValue, submitForm } = useGroupForm();
  const denial = useCreationDenial();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasText && !request.isSuccess, ({ data }) => setLeaveAction(data.action));
  useEffect(() => {
    if (request.isSuccess) navigation.dispatch(StackActions.replace('Group', { groupId }));
  }, [request.isSuccess, navigation, groupId]);

  const header = <StackHeader title="New Group" backIcon="close" />;
  if (denial && !hasText) {
    return (
      <ScrollScreen header={header}>
        <ErrorState error={{ code: denial }} />
      </ScrollScreen>
    );
  }

  const getFieldProps = (
    field: 'name' | 'topic' | 'description',
  ): Pick<ComponentProps<typeof TextField>, 'value' | 'error' | 'onChangeText'> => ({
    value: values[field],
    error: fieldErrors[field],
    onChangeText: (text) => setValue(field, text),
  });
  const hasFieldError = Object.values(fieldErrors).some(Boolean);

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {/* On a small phone, the field with the error can be out of view. */}
          {hasFieldError && (
            <AppText variant="secondaryStrong" color="danger" isCentered>
              Fix the red boxes first.
            </AppText>
          )}
          <ErrorNote error={request.error} />
          <Button label="Create Group" isLoading={request.isLoading} onPress={submitForm} />
        </>
      }
    >
      <View style={styles.preview}>
        <GroupIcon iconId={values.iconId} size={104} />
      </View>
      <View style={styles.fullWidth}>
        <GroupIconPicker selectedId={values.iconId} onSelect={(iconId) => setValue('iconId', iconId)} />
      </View>
      <TextField
        label="Name"
        placeholder="Slime Scientists"
        autoCapitalize="words"
        characterLimit={GROUP_LIMITS.maxNameLength}
        {...getFieldProps('name')}
      />
      <TextField
        label="Topic"
        placeholder="Anything you love"
        characterLimit={GROUP_LIMITS.maxTopicLength}
        {...getFieldProps('topic')}
      />
      <View style={styles.fullWidth}>
        <TopicChips text={values.topic} onChangeText={(text) => setValue('topic', text)} />
      </View>
      <TextField
        label="What’s it about?"
        placeholder="What will you talk about and make?"
        multiline
        characterLimit={GROUP_LIMITS.maxDescriptionLength}
        {...getFieldProps('description')}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        Any kid here can find and join your Group, so leave out real names and places.
      </AppText>
      <ConfirmSheet
        isVisible={leaveAction !== null}
        title="Leave without your Group?"
        message="What you typed will be gone."
        confirmLabel="Leave"
        cancelLabel="Keep going"
        isDestructive
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(null)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
  fullWidth: { marginHorizontal: -SPACING.gutter },
});
