import { type ReactNode, useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import { SafetyReminderSheet } from '@/components/SafetyReminderSheet';
import { useAccount } from '@/context/AccountContext';
import { defineStoredValue } from '@/services/deviceStorage';

interface SafetyReminder {
  /** Runs `action` now, or after the child confirms the reminder. Closing the reminder drops it. */
  runAfterReminder: (action: () => unknown) => void;
  reminderSheet: ReactNode;
}

/** Shows the safety rules before a child's first post, comment or chat message on this device. */
export function useSafetyReminder(kind: 'post' | 'comment' | 'chat'): SafetyReminder {
  const { id: userId, role } = useAccount();
  const [pending, setPending] = useState<{ action: () => unknown } | null>(null);
  const confirmedAction = useRef<() => unknown>(undefined);
  const confirmation = defineStoredValue(`safetyReminder/${kind}`, 1, z.boolean());

  // The action waits for the sheet to unmount, since a toast shown inside a sheet closes with it.
  useEffect(() => {
    confirmedAction.current?.();
    confirmedAction.current = undefined;
  }, [pending]);

  const runAfterReminder = async (action: () => unknown): Promise<void> => {
    const isConfirmed = role !== 'child' || (await confirmation.read(userId).catch(() => false));
    if (isConfirmed) action();
    else setPending({ action });
  };

  const confirmReminder = (): void => {
    confirmedAction.current = pending?.action;
    setPending(null);
    // A failed write only shows the reminder again.
    confirmation.write(userId, true).catch(() => {});
  };

  return {
    runAfterReminder: (action) => void runAfterReminder(action),
    reminderSheet: pending && (
      <SafetyReminderSheet onConfirm={confirmReminder} onClose={() => setPending(null)} />
    ),
  };
}
