import { format } from 'date-fns/format';

import type { StatusPillProps } from '@/components/ui/StatusPill';
import type { Role } from '@/domain/accounts/schema';
import type { UserSummary } from '@/domain/moderation/userCommands';

const ROLE_LABELS: Record<Role, string> = {
  child: 'Child',
  creator: 'Creator',
  moderator: 'Moderator',
  parent: 'Parent',
};

export function formatMembership({ role, createdAt }: UserSummary): string {
  return `${ROLE_LABELS[role]} since ${format(createdAt, 'MMM d, yyyy')}`;
}

export function describeStatus({ status, role, mutedUntil }: UserSummary): StatusPillProps {
  switch (status) {
    case 'active':
      return { label: 'Active', icon: 'checkmark', tint: 'green' };
    case 'pending_consent':
      return { label: 'Waiting for consent', icon: 'time', tint: 'blue' };
    case 'muted':
      return {
        label: mutedUntil ? `Muted until ${format(mutedUntil, 'MMM d, h:mm a')}` : 'Muted',
        icon: 'volume-mute',
        tint: 'yellow',
      };
    case 'banned':
      return { label: 'Banned', icon: 'ban', tint: 'pink' };
    case 'deleted':
      return { label: role === 'child' ? 'Deleted' : 'Access revoked', icon: 'close', tint: 'pink' };
  }
}
