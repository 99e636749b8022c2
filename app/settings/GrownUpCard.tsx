import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkParentButton } from '@/components/LinkParentButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useAccount } from '@/context/AccountContext';
import { formatQuietHours } from '@/domain/accounts/quietHours';

function InviteParentCard(): ReactNode {
  return (
    <Card>
      <SettingsRow
        icon="people"
        tint="green"
        title="Your grown-up"
        subtitle="They can allow Group chat and selfie sharing"
      />
      <LinkParentButton />
    </Card>
  );
}

/** Tells a child what their parent can see, or lets a teenager without one invite one. */
export function GrownUpCard(): ReactNode {
  const navigation = useNavigation();
  const { role, status, consent, quietHours } = useAccount();
  if (role !== 'child' || status === 'pending_consent') return null;
  if (consent === null) return <InviteParentCard />;

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        Your grown-up
      </AppText>
      <SettingsRow
        icon="eye"
        tint="blue"
        title="What they can see"
        subtitle="Your posts, comments and the messages you send. Your friends, Groups, quizzes and scores, and if a rule was broken."
      />
      <SettingsRow
        icon="lock-closed"
        tint="yellow"
        title="What they aren’t shown"
        subtitle="Your drafts, and what other kids write to you."
      />
      {quietHours && (
        <SettingsRow icon="moon" tint="violet" title="Quiet time" subtitle={formatQuietHours(quietHours)} />
      )}
      <SettingsRow
        icon="people"
        tint="green"
        title="For grown-ups"
        subtitle="Your grown-up can turn chat, posting and selfies on or off"
        onPress={() => navigation.navigate('SignIn', { kind: 'parent' })}
      />
    </Card>
  );
}
