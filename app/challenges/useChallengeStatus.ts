import { useTimeLeft } from '@/components/challenges/useTimeLeft';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import type { Challenge } from '@/domain/challenges/challenge';

const STATE_PILLS: Record<Exclude<Challenge['state'], 'open'>, StatusPillProps> = {
  scheduled: { label: 'Scheduled', icon: 'calendar', tint: 'blue' },
  pending: { label: 'Being checked', icon: 'time', tint: 'yellow' },
  rejected: { label: 'Not shared', icon: 'close-circle', tint: 'pink' },
  judging: { label: 'Picking a winner', icon: 'eye', tint: 'blue' },
  closed: { label: 'Finished', icon: 'flag', tint: 'green' },
};

/** Returns the pill that shows an open challenge's live countdown, or else its state. */
export function useChallengeStatus({ state, closesAt }: Challenge): StatusPillProps {
  const timeLeft = useTimeLeft(closesAt);
  return state === 'open' ? { label: timeLeft, icon: 'hourglass', tint: 'yellow' } : STATE_PILLS[state];
}
