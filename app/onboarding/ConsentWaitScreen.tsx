import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { showErrorToast } from '@/components/errors';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { ScrollScreen } from '@/components/ui/Screen';
import { StatusPill } from '@/components/ui/StatusPill';
import { TextButton } from '@/components/ui/TextButton';
import { showToast } from '@/components/ui/Toast';
import { useAccount } from '@/context/AccountContext';
import { useResendConsentRequestMutation } from '@/store/accountsApi';

import { CorrectEmailSheet } from './CorrectEmailSheet';

export function ConsentWaitScreen(): ReactNode {
  const navigation = useNavigation();
  const { username, consentEmailState } = useAccount();
  const [resend, { isLoading }] = useResendConsentRequestMutation();
  const [isCorrecting, setIsCorrecting] = useState(false);

  // A delivery failure shows in the banner, which follows the account.
  const showResult = ({ isSent }: { isSent: boolean }): void => {
    setIsCorrecting(false);
    if (isSent)
      showToast({ kind: 'success', title: 'Sent!', message: 'Ask your grown-up to check their e-mail.' });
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
        <>
          <Button label="Draw while you wait" icon="brush" onPress={() => navigation.navigate('Create')} />
          <Button
            label="Send it again"
            icon="mail"
            tone="neutral"
            isLoading={isLoading}
            onPress={resendRequest}
          />
          <TextButton label="Fix the e-mail address" onPress={() => setIsCorrecting(true)} />
        </>
      }
    >
      <OfflineBanner />
      {consentEmailState === 'delayed' && (
        <Banner
          icon="time"
          tint="yellow"
          title="The e-mail hasn’t gone out yet."
          message="Your account is safe, and we’ll keep trying."
        />
      )}
      {consentEmailState === 'bounced' && (
        <Banner
          icon="alert-circle"
          tint="pink"
          title="That e-mail address didn’t work."
          message="Ask your grown-up to help you fix it."
        />
      )}
      <MessageState
        pose="think"
        title={`Almost there, ${username}!`}
        message="We e-mailed your grown-up. Doodlecove opens as soon as they say yes."
      >
        <StatusPill label="Waiting for your grown-up" icon="time" tint="yellow" isCentered />
      </MessageState>
      {isCorrecting && <CorrectEmailSheet onSent={showResult} onClose={() => setIsCorrecting(false)} />}
    </ScrollScreen>
  );
}
