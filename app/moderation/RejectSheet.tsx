import { type ReactNode, useState } from 'react';

import { DiscardableSheet } from '@/components/moderation/DiscardableSheet';
import { ReasonTiles } from '@/components/moderation/ReasonTiles';
import { Banner } from '@/components/ui/Banner';
import { TextField } from '@/components/ui/TextField';
import { canUndoDecision } from '@/domain/moderation/cases';
import { type Decision, MAX_NOTE_LENGTH } from '@/domain/moderation/commands';
import {
  CONTENT_REJECT_REASON_IDS,
  FORM_REJECT_REASON_IDS,
  type RejectReason,
} from '@/domain/moderation/rejectReasons';
import type { ModerationCase } from '@/domain/moderation/schema';
import { BLOCK_MESSAGES } from '@/domain/screening/messages';
import { screenText } from '@/domain/screening/screenText';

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
  const noteError = findNoteError(note.trim());
  const isForm = moderationCase.targetType === 'consentForm';

  function selectReason(reason: RejectReason): void {
    onReject({ outcome: 'rejected', reason, note });
    onClose();
  }

  return (
    <DiscardableSheet title="What’s the reason?" hasTypedText={note.trim() !== ''} onClose={onClose}>
      {!canUndoDecision(moderationCase, 'rejected') && (
        <Banner icon="warning" tint="yellow" title="This can’t be undone." />
      )}
      {!isForm && (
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
        reasons={isForm ? FORM_REJECT_REASON_IDS : CONTENT_REJECT_REASON_IDS}
        disabled={noteError !== null}
        onSelect={selectReason}
      />
    </DiscardableSheet>
  );
}
