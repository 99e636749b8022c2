import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { showErrorToast } from '@/components/errors';
import { FeatureNotice } from '@/components/FeatureNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import { toAuthor } from '@/domain/accounts/schema';
import { type Challenge, MAX_CHALLENGE_DAYS } from '@/domain/challenges/challenge';
import { useSubmitCreatorChallengeMutation } from '@/store/challengesApi';

import { ChallengeHero } from './ChallengeHero';
import { OwnChallenges } from './OwnChallenges';
import { PromptFields } from './PromptFields';
import { usePromptForm } from './usePromptForm';

const EMPTY_PROMPT = { prompt: '', pictureId: 'palette' } as const;
const DEFAULT_DURATION_DAYS = 3;

function formatDuration(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

export function ChallengeEditorScreen(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const form = usePromptForm(EMPTY_PROMPT);
  const [durationDays, setDurationDays] = useState(DEFAULT_DURATION_DAYS);
  // The id outlives a failed request, so that a retry cannot create a second challenge.
  const [challengeId, setChallengeId] = useState(() => createUuid());
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const [submitChallenge, { isLoading }] = useSubmitCreatorChallengeMutation();
  const durationLabel = formatDuration(durationDays);

  usePreventRemove(form.isChanged, ({ data }) => setLeaveAction(data.action));

  async function sendForReview(): Promise<void> {
    const values = form.validateValues();
    if (!values) return;
    const { error } = await submitChallenge({ ...values, challengeId, durationDays });
    if (error) return showErrorToast(error);
    showToast({ kind: 'success', title: 'Sent for review', message: 'It opens once a moderator says yes.' });
    form.updateValues(EMPTY_PROMPT);
    setChallengeId(createUuid());
  }

  function changeDuration(dayCount: number): void {
    setDurationDays(dayCount);
    AccessibilityInfo.announceForAccessibility(`Open for ${formatDuration(dayCount)}`);
  }

  function editChallenge({ prompt, pictureId, durationDays: previousDays }: Challenge): void {
    form.updateValues({ prompt, pictureId });
    setDurationDays(previousDays);
  }

  const footer = getFeatureDenial(account, 'posting') ? (
    <FeatureNotice feature="posting" />
  ) : (
    <Button label="Send for review" icon="send" isLoading={isLoading} onPress={() => void sendForReview()} />
  );

  return (
    <ScrollScreen header={<StackHeader title="New challenge" />} footer={footer}>
      <View>
        <ChallengeHero
          prompt={form.values.prompt.trim() || 'Your prompt shows here'}
          pictureId={form.values.pictureId}
          author={toAuthor(account)}
          status={{ label: `${durationLabel} left`, icon: 'hourglass', tint: 'yellow' }}
        />
      </View>
      <PromptFields form={form} />
      <View style={styles.duration}>
        <AppText variant="secondaryStrong" style={styles.durationTitle}>
          Open for
        </AppText>
        <IconButton
          label="One day shorter"
          icon="remove"
          disabled={durationDays === 1}
          onPress={() => changeDuration(durationDays - 1)}
        />
        <AppText variant="bodyStrong" isCentered style={styles.durationValue}>
          {durationLabel}
        </AppText>
        <IconButton
          label="One day longer"
          icon="add"
          disabled={durationDays === MAX_CHALLENGE_DAYS}
          onPress={() => changeDuration(durationDays + 1)}
        />
      </View>
      <OwnChallenges onEdit={editChallenge} />
      <ConfirmSheet
        isVisible={leaveAction !== null}
        title="Discard this challenge?"
        message="It hasn’t been sent for review yet."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        isDestructive
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(null)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  duration: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  durationTitle: { flex: 1 },
  durationValue: { minWidth: 64 },
});
