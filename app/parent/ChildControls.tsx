import type { ReactNode } from 'react';

import { CodeDisplay } from '@/components/CodeDisplay';
import { showErrorToast } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SettingsRow, SwitchRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/accounts/commands';
import type { ChildSummary } from '@/domain/parents/commands';
import { TOGGLE_LABELS } from '@/domain/parents/toggleLabels';
import { useCreateChildSignInCodeMutation, useSetChildTogglesMutation } from '@/store/parentApi';

const TOGGLE_ICONS = {
  chat: { icon: 'chatbubbles', tint: 'blue' },
  posting: { icon: 'brush', tint: 'peach' },
  filters: { icon: 'camera', tint: 'pink' },
} as const;

export function ChildControls({ child }: { child: ChildSummary }): ReactNode {
  const [setToggles] = useSetChildTogglesMutation();
  const [createCode, { data: signInCode, reset: hideCode }] = useCreateChildSignInCodeMutation();
  const childId = child.id;

  return (
    <>
      <Card>
        {TOGGLE_LABELS.map(({ name, title, description }) => (
          <SwitchRow
            key={name}
            {...TOGGLE_ICONS[name]}
            title={title}
            subtitle={description}
            isOn={child.toggles[name]}
            onChange={(isOn) =>
              void setToggles({ childId, toggles: { [name]: isOn } })
                .unwrap()
                .catch(showErrorToast)
            }
          />
        ))}
      </Card>
      <Card>
        <SettingsRow
          icon="key"
          tint="yellow"
          title="Sign-in code"
          subtitle="Sign your child in on another device"
          onPress={() => void createCode({ childId }).unwrap().catch(showErrorToast)}
        />
      </Card>
      {signInCode && (
        <Sheet isVisible title="Sign-in code" onClose={hideCode}>
          <CodeDisplay caption={child.username} code={signInCode.code} />
          <AppText color="textSecondary">
            On the other device, choose “I have an account”, then “I already have a code”. It works once, for{' '}
            {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
          </AppText>
        </Sheet>
      )}
    </>
  );
}
