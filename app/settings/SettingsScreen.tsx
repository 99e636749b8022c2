import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { showErrorToast } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SettingsRow, SwitchRow } from '@/components/ui/SettingsRow';
import { type AccessibilitySettings, useAccessibility } from '@/context/AccessibilityContext';
import { useAccount } from '@/context/AccountContext';
import type { Account } from '@/domain/accounts/schema';
import { useAppDispatch } from '@/store';
import { signOut } from '@/store/sessionLifecycle';

import { GrownUpCard } from './GrownUpCard';

function getSignOutMessage({ role, status, parentId, username }: Account): string {
  if (role !== 'child') return 'To come back, you’ll need a code from your e-mail.';
  if (status === 'pending_consent') {
    return `You can’t sign back in until your grown-up says yes. Then you’ll need your name, ${username}, and a code from them.`;
  }
  const code = parentId === null ? 'your recovery code' : 'a code from your grown-up';
  return `To come back, you’ll need your name, ${username}, and ${code}. Your drafts will wait here for you.`;
}

function AccessibilityCard(): ReactNode {
  const { settings, updateSettings } = useAccessibility();
  const getSwitchProps = (
    name: keyof AccessibilitySettings,
  ): { isOn: boolean; onChange: (isOn: boolean) => void } => ({
    isOn: settings[name],
    onChange: (isOn) =>
      void updateSettings({ [name]: isOn }).catch(() => showErrorToast({ code: 'storageFailed' })),
  });
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        Make it comfy
      </AppText>
      <SwitchRow
        icon="text"
        tint="blue"
        title="Capital letters"
        subtitle="Show all words in capitals"
        {...getSwitchProps('isUppercase')}
      />
      <SwitchRow
        icon="color-filter"
        tint="violet"
        title="Calm colors"
        subtitle="Softer buttons and screens"
        {...getSwitchProps('isLowSaturation')}
      />
      <SwitchRow
        icon="volume-mute"
        tint="peach"
        title="Mute sounds"
        subtitle="No pops or cheers"
        {...getSwitchProps('isSoundMuted')}
      />
    </Card>
  );
}

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const account = useAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isMember = account.role !== 'moderator' && account.status !== 'pending_consent';

  return (
    <ScrollScreen background="surface" header={<StackHeader title="Settings" background="surface" />}>
      <AccessibilityCard />
      <GrownUpCard />
      <Card>
        {isMember && (
          <SettingsRow
            icon="eye-off"
            tint="violet"
            title="Blocked"
            subtitle="People you don’t want to see"
            onPress={() => navigation.navigate('Blocked')}
          />
        )}
        <SettingsRow
          icon="shield-checkmark"
          tint="green"
          title="Privacy and rules"
          subtitle="How we keep Doodlecove safe"
          onPress={() => navigation.navigate('Legal', { page: 'childNotice' })}
        />
        <SettingsRow
          icon="log-out"
          tint="pink"
          title="Sign out"
          subtitle={account.username}
          isDestructive
          onPress={() => setIsSigningOut(true)}
        />
      </Card>
      <ConfirmSheet
        isVisible={isSigningOut}
        title="Sign out?"
        message={getSignOutMessage(account)}
        pose="wave"
        confirmLabel="Sign out"
        cancelLabel="Stay"
        onConfirm={() => void dispatch(signOut())}
        onCancel={() => setIsSigningOut(false)}
      />
    </ScrollScreen>
  );
}
