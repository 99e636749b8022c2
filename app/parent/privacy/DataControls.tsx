import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { SettingsRow } from '@/components/ui/SettingsRow';
import type { ChildSummary } from '@/domain/parents/commands';

import { DeleteSheet } from './DeleteSheet';
import { ExportSheet } from './ExportSheet';

export function DataControls({ child }: { child: Pick<ChildSummary, 'id' | 'username'> }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'export' | 'delete' | null>(null);
  const sheetProps = { childId: child.id, username: child.username, onClose: () => setOpenSheet(null) };

  return (
    <>
      <Card>
        <SettingsRow
          icon="download"
          tint="green"
          title="Export data"
          subtitle="Everything we hold"
          onPress={() => setOpenSheet('export')}
        />
        <SettingsRow
          icon="trash"
          tint="pink"
          title="Delete child account"
          subtitle="Erases posts and messages"
          isDestructive
          onPress={() => setOpenSheet('delete')}
        />
      </Card>
      {openSheet === 'export' && <ExportSheet {...sheetProps} />}
      {openSheet === 'delete' && <DeleteSheet {...sheetProps} />}
    </>
  );
}
