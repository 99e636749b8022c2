import { type ReactNode, useState } from 'react';

import { showErrorToast } from '@/components/errors';
import { Card } from '@/components/ui/Card';
import { SettingsRow, SwitchRow } from '@/components/ui/SettingsRow';
import { formatQuietHours } from '@/domain/accounts/quietHours';
import type { ChildSummary } from '@/domain/parents/commands';
import { TOGGLE_LABELS } from '@/domain/parents/toggleLabels';
import { useSetChildTogglesMutation } from '@/store/parentApi';

import { QuietHoursSheet } from './QuietHoursSheet';

const TOGGLE_ICONS = {
  chat: { icon: 'chatbubbles', tint: 'blue' },
  posting: { icon: 'brush', tint: 'peach' },
  filters: { icon: 'camera', tint: 'pink' },
} as const;

export function ChildControls({ child }: { child: ChildSummary }): ReactNode {
  const [setToggles] = useSetChildTogglesMutation();
  const [isEditingQuietHours, setIsEditingQuietHours] = useState(false);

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
              void setToggles({ childId: child.id, toggles: { [name]: isOn } })
                .unwrap()
                .catch(showErrorToast)
            }
          />
        ))}
        <SettingsRow
          icon="moon"
          tint="violet"
          title="Quiet hours"
          subtitle={child.quietHours ? formatQuietHours(child.quietHours) : 'Off'}
          onPress={() => setIsEditingQuietHours(true)}
        />
      </Card>
      {isEditingQuietHours && <QuietHoursSheet child={child} onClose={() => setIsEditingQuietHours(false)} />}
    </>
  );
}
