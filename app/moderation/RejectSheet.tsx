import { type ReactNode, useState } from 'react';

import { ConfirmationStep } from '@/components/moderation/ConfirmationStep';
import { DiscardableSheet } from '@/components/moderation/DiscardableSheet';
import { ReasonTiles } from '@/components/moderation/ReasonTiles';
import { TextField } from '@/components/ui/TextField';
import { listRejectReasons } from '@/domain/moderation/cases';
import { type Decision, MAX_NOTE_LENGTH } from '@/domain/moderation/commands';
import type { RejectReason } from '@/domain/moderation/rejectReasons';
import type { ModerationCase } from '@/domain/moderation/schema';
import { BLOCK_MESSAGES } from '@/domain/screening/messages';
import { screenText } from '@/domain/screening/screenText';

import { getDecisionLabels } from './getDecisionLabels';

function findNoteError(note: string): string | null {
  if (note.length > MAX_NOTE_LENGTH) return `Use ${MAX_NOTE_LENGTH} characters or fewer.`;
  const screening = screenText(note);
  return screening.verdict === 'block' ? BLOCK_MESSAGES[screening.category].title : null;
}

interface RejectSheetProps {
  moderationCase: ModerationCase;
  /** The note of a rejection that failed. */
  initialNote?: string;
  onReject: (decision: Decision) => void;
  onClose: () => void;
}

export function RejectSheet({
  moderationCase,
  initialNote = '',
  onReject,
  onClose,
}: RejectSheetProps): ReactNode {
  const [note, setNote] = useState(initialNote);
  const [reasonToConfirm, setReasonToConfirm] = useState<RejectReason | null>(null);
  const noteError = findNoteError(note.trim());
  const { rejectConfirmation } = getDecisionLabels(moderationCase);

  function submitRejection(reason: RejectReason): void {
    onReject({ outcome: 'rejected', reason, note });
    onClose();
  }

  return (
    <DiscardableSheet
      title={reasonToConfirm ? 'Are you sure?' : 'What’s the reason?'}
      hasTypedText={note.trim() !== ''}
      onClose={onClose}
    >
      {rejectConfirmation && reasonToConfirm ? (
        <ConfirmationStep
          {...rejectConfirmation}
          reason={reasonToConfirm}
          onConfirm={() => submitRejection(reasonToConfirm)}
          onBack={() => setReasonToConfirm(null)}
        />
      ) : (
        <>
          {moderationCase.targetType !== 'consentForm' && (
            <TextField
              label={`Note to ${moderationCase.author.username} (optional)`}
              placeholder="Add a kind word, then tap a reason"
              value={note}
              error={noteError}
              characterLimit={MAX_NOTE_LENGTH}
              onChangeText={setNote}
            />
          )}
          <ReasonTiles
            reasons={listRejectReasons(moderationCase)}
            disabled={noteError !== null}
            onSelect={rejectConfirmation ? setReasonToConfirm : submitRejection}
          />
        </>
      )}
    </DiscardableSheet>
  );
}
