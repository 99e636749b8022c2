import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ChildSummary } from '@/domain/parents/commands';

const METHOD_LABELS: Record<string, string> = { email: 'A link sent to your e-mail address' };

const SELFIE_FORM_LABELS = {
  missing: 'Needs a signed form',
  pending: 'We’re checking your form',
  approved: 'Allowed by your signed form',
  rejected: 'We couldn’t accept your form',
};

export function ConsentCard({ child }: { child: ChildSummary }): ReactNode {
  const navigation = useNavigation();
  const [isRecordVisible, setIsRecordVisible] = useState(false);
  const { consent, hasSelfieConsent, selfieForm } = child;
  if (!consent) return null;

  return (
    <>
      <Card>
        <SettingsRow
          icon="shield-checkmark"
          tint="green"
          title="Your consent"
          subtitle={`Given on ${format(consent.grantedAt, 'MMMM d, yyyy')}`}
          onPress={() => setIsRecordVisible(true)}
        />
        <SettingsRow
          icon="create"
          tint="pink"
          title="Selfie sharing"
          subtitle={SELFIE_FORM_LABELS[hasSelfieConsent ? 'approved' : (selfieForm?.state ?? 'missing')]}
          onPress={() => navigation.navigate('SelfieConsent', { childId: child.id })}
        />
        <SettingsRow
          icon="document-text"
          tint="violet"
          title="Privacy and rules"
          subtitle="The notice, and how to reach us"
          onPress={() => navigation.navigate('Legal', { page: 'parentNotice' })}
        />
      </Card>
      <Sheet isVisible={isRecordVisible} title="Your consent" onClose={() => setIsRecordVisible(false)}>
        <SettingsRow icon="mail" tint="blue" title="How" subtitle={METHOD_LABELS[consent.method]} />
        <SettingsRow
          icon="time"
          tint="yellow"
          title="When"
          subtitle={format(consent.grantedAt, "MMMM d, yyyy 'at' h:mm aaa")}
        />
        <SettingsRow
          icon="document-text"
          tint="violet"
          title="Privacy notice"
          subtitle={`Version ${consent.noticeVersion}`}
        />
        <AppText variant="secondary" color="textSecondary">
          Withdrawing your consent is the same as “Delete child account”: without it we can’t keep anything of{' '}
          {child.username}’s. For a pause, switch off chat and posting instead.
        </AppText>
      </Sheet>
    </>
  );
}
