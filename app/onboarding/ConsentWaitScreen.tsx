import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/errors';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { ScrollScreen } from '@/components/ui/Screen';
import { StatusPill } from '@/components/ui/StatusPill';
import { showToast } from '@/components/ui/Toast';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useResendConsentRequestMutation } from '@/store/accountsApi';

import { CorrectEmailSheet } from './CorrectEmailSheet';

const WAITING_STATE = {
  pose: 'wave',
  message: 'We e-mailed your grown-up. Doodlecove opens as soon as they say yes.',
  pill: { label: 'Waiting for your grown-up', icon: 'time', tint: 'yellow' },
} as const;

const EMAIL_STATES = {
  sent: WAITING_STATE,
  sending: {
    ...WAITING_STATE,
    message: 'We’re e-mailing your grown-up. Doodlecove opens as soon as they say yes.',
  },
  delayed: {
    pose: 'think',
    message: 'The e-mail to your grown-up hasn’t gone out yet. Your account is safe, and we’ll keep trying.',
    pill: { label: 'E-mail not sent yet', icon: 'hourglass', tint: 'yellow' },
  },
  bounced: {
    pose: 'oops',
    message: 'That e-mail address didn’t work. Ask your grown-up to help you fix it.',
    pill: { label: 'E-mail not delivered', icon: 'alert-circle', tint: 'pink' },
  },
} as const;

export function ConsentWaitScreen(): ReactNode {
  const navigation = useNavigation();
  const { username, consentEmailState } = useAccount();
  const [resend, { isLoading }] = useResendConsentRequestMutation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { pose, message, pill } = EMAIL_STATES[consentEmailState ?? 'sent'];

  const showResult = ({ isSent }: { isSent: boolean }): void => {
    setIsCorrecting(false);
    showToast(
      isSent
        ? { kind: 'success', title: 'Sent!', message: 'Ask your grown-up to check their e-mail.' }
        : { kind: 'warning', title: 'That e-mail didn’t go out' },
    );
  };
  const resendRequest = (): void =>
    void resend({ correctedEmail: null }).unwrap().then(showResult, showErrorToast);

  return (
    <ScrollScreen
      header={
        <TabHeader title="Doodle*cove*">
          <IconButton
            label="Settings"
            icon="settings-sharp"
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
      footer={
        <Button label="Draw while you wait" icon="brush" onPress={() => navigation.navigate('Create')} />
      }
    >
      <OfflineBanner />
      <MessageState pose={pose} title={`Almost there, ${username}!`} message={message}>
        <StatusPill {...pill} isCentered />
      </MessageState>
      <View style={styles.emailActions}>
        {consentEmailState !== 'bounced' && (
          <Button
            label="Send it again"
            tone="neutral"
            size="small"
            isLoading={isLoading}
            onPress={resendRequest}
            style={styles.emailAction}
          />
        )}
        <Button
          label="Fix the e-mail"
          tone="neutral"
          size="small"
          onPress={() => setIsCorrecting(true)}
          style={styles.emailAction}
        />
      </View>
      {isCorrecting && <CorrectEmailSheet onSubmitted={showResult} onClose={() => setIsCorrecting(false)} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  emailActions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  emailAction: { flexGrow: 1 },
});
