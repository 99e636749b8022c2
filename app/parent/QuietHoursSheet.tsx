import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ErrorNote } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MascotNote } from '@/components/ui/MascotNote';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import {
  formatMinuteOfDay,
  MINUTES_IN_DAY,
  QUIET_HOURS_STEP_MINUTES,
  type QuietHours,
} from '@/domain/accounts/quietHours';
import type { ChildSummary } from '@/domain/parents/commands';
import { useSetQuietHoursMutation } from '@/store/parentApi';

import { getDeviceTimeZone } from './getDeviceTimeZone';

const DEFAULT_START_MINUTE = 20 * 60;
const DEFAULT_END_MINUTE = 7 * 60;

interface TimeStepperProps {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

function TimeStepper({ label, minuteOfDay, onChange }: TimeStepperProps): ReactNode {
  const stepTime = (direction: 1 | -1): void => {
    const nextMinute = (minuteOfDay + direction * QUIET_HOURS_STEP_MINUTES + MINUTES_IN_DAY) % MINUTES_IN_DAY;
    onChange(nextMinute);
    AccessibilityInfo.announceForAccessibility(`${label} ${formatMinuteOfDay(nextMinute)}`);
  };
  return (
    <View style={styles.stepper}>
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      <IconButton label={`${label} earlier`} icon="remove" onPress={() => stepTime(-1)} />
      <AppText variant="heading" isCentered style={styles.time}>
        {formatMinuteOfDay(minuteOfDay)}
      </AppText>
      <IconButton label={`${label} later`} icon="add" onPress={() => stepTime(1)} />
    </View>
  );
}

export function QuietHoursSheet({ child, onClose }: { child: ChildSummary; onClose: () => void }): ReactNode {
  const [setQuietHours, { isLoading, error }] = useSetQuietHoursMutation();
  const [startMinute, setStartMinute] = useState(child.quietHours?.startMinute ?? DEFAULT_START_MINUTE);
  const [endMinute, setEndMinute] = useState(child.quietHours?.endMinute ?? DEFAULT_END_MINUTE);
  const timeZone = getDeviceTimeZone();
  const isEmpty = startMinute === endMinute;

  const saveQuietHours = async (quietHours: QuietHours | null): Promise<void> => {
    if (!(await setQuietHours({ childId: child.id, quietHours })).error) onClose();
  };

  return (
    <Sheet isVisible title="Quiet hours" onClose={onClose}>
      <MascotNote
        pose="sleep"
        tint="violet"
        message={`Every day, ${child.username} sees Ollo asleep and can’t post or chat.`}
      />
      <TimeStepper label="Start" minuteOfDay={startMinute} onChange={setStartMinute} />
      <TimeStepper label="End" minuteOfDay={endMinute} onChange={setEndMinute} />
      <AppText variant="caption" color={isEmpty ? 'dangerText' : 'textSecondary'} isCentered>
        {isEmpty
          ? 'Choose two different times.'
          : `In this device’s time zone, ${timeZone.replaceAll('_', ' ')}`}
      </AppText>
      <ErrorNote error={error} />
      <Button
        label={child.quietHours ? 'Save' : 'Turn on'}
        isLoading={isLoading}
        disabled={isEmpty}
        onPress={() => void saveQuietHours({ startMinute, endMinute, timeZone })}
      />
      {child.quietHours && (
        <TextButton label="Turn off" disabled={isLoading} onPress={() => void saveQuietHours(null)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  time: { minWidth: 104 },
});
