import { type ReactNode, useState } from 'react';

import { ErrorNote } from '@/components/errors';
import { Button } from '@/components/ui/Button';
import { MascotNote } from '@/components/ui/MascotNote';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import type { UpcomingDay } from '@/domain/challenges/commands';
import { useScheduleChallengeMutation, useUnscheduleChallengeMutation } from '@/store/challengesApi';

import { formatChallengeDate } from './formatChallengeDate';
import { PromptFields } from './PromptFields';
import { usePromptForm } from './usePromptForm';

export function ScheduleSheet({ day, onClose }: { day: UpcomingDay; onClose: () => void }): ReactNode {
  const { date, prompt, pictureId, isScheduled } = day;
  const form = usePromptForm({ prompt, pictureId });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [scheduleChallenge, scheduling] = useScheduleChallengeMutation();
  const [unscheduleChallenge, unscheduling] = useUnscheduleChallengeMutation();

  async function savePrompt(): Promise<void> {
    const values = form.validateValues();
    if (!values) return;
    const { error } = await scheduleChallenge({ ...values, date });
    if (!error) onClose();
  }

  async function restoreCataloguePrompt(): Promise<void> {
    const { error } = await unscheduleChallenge({ date });
    if (!error) onClose();
  }

  return (
    <Sheet
      isVisible
      title={formatChallengeDate(date)}
      onClose={form.isChanged ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {isConfirmingDiscard ? (
        <>
          <MascotNote pose="think" tint="warm" message="Your new prompt isn’t scheduled yet." />
          <Button label="Keep editing" onPress={() => setIsConfirmingDiscard(false)} />
          <Button label="Discard" tone="caution" onPress={onClose} />
        </>
      ) : (
        <>
          <PromptFields form={form} />
          <ErrorNote error={scheduling.error ?? unscheduling.error} />
          <Button label="Schedule" isLoading={scheduling.isLoading} onPress={() => void savePrompt()} />
          {isScheduled && (
            <TextButton
              label="Unschedule"
              disabled={unscheduling.isLoading}
              onPress={() => void restoreCataloguePrompt()}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
