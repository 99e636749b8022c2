import { type ReactNode, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { Post } from '@/domain/posts/schema';

import { BlockForm } from '../people/BlockForm';
import { IconButton } from '../ui/IconButton';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';

import { DeleteForm } from './DeleteForm';
import { ReportForm } from './ReportForm';

type Step = 'menu' | 'report' | 'block' | 'delete';

interface ContentMenuProps {
  targetType: 'post' | 'comment';
  content: Pick<Post, 'id' | 'authorId' | 'author'>;
  deleteContent: () => Promise<unknown>;
  /** Called once the viewer has deleted the content or blocked its author. */
  onRemoved?: () => void;
}

/** The "…" button of a post or comment: delete one's own, or report or block another's. */
export function ContentMenu({ targetType, content, deleteContent, onRemoved }: ContentMenuProps): ReactNode {
  const isOwn = useAccount().id === content.authorId;
  const [step, setStep] = useState<Step | null>(null);
  const username = content.author?.username ?? 'them';
  const titles: Record<Step, string> = {
    menu: isOwn ? `Your ${targetType}` : `${username}’s ${targetType}`,
    report: `Report this ${targetType}`,
    block: `Block ${username}?`,
    delete: `Delete this ${targetType}?`,
  };

  const closeSheet = (): void => setStep(null);
  const finishRemoval = (): void => {
    closeSheet();
    onRemoved?.();
  };

  return (
    <>
      <IconButton
        label={`More about this ${targetType}`}
        icon="ellipsis-horizontal"
        color="textSecondary"
        background="transparent"
        onPress={() => setStep('menu')}
      />
      {step !== null && (
        <Sheet isVisible title={titles[step]} onClose={closeSheet}>
          {step === 'menu' && isOwn && (
            <SettingsRow
              icon="trash"
              tint="pink"
              title={`Delete ${targetType}`}
              isDestructive
              onPress={() => setStep('delete')}
            />
          )}
          {step === 'menu' && !isOwn && (
            <>
              <SettingsRow
                icon="flag"
                tint="yellow"
                title="Report"
                subtitle="Tell us if something’s not OK"
                onPress={() => setStep('report')}
              />
              <SettingsRow
                icon="hand-left"
                tint="pink"
                title="Block"
                subtitle={`Stop seeing ${username}`}
                onPress={() => setStep('block')}
              />
            </>
          )}
          {step === 'report' && (
            <ReportForm targetType={targetType} targetId={content.id} onDone={closeSheet} />
          )}
          {step === 'block' && (
            <BlockForm userId={content.authorId} username={username} onDone={finishRemoval} />
          )}
          {step === 'delete' && (
            <DeleteForm deleteContent={deleteContent} onDone={finishRemoval} onCancel={closeSheet} />
          )}
        </Sheet>
      )}
    </>
  );
}
