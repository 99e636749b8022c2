import type { IconName } from '@/components/ui/Icon';
import type { UserSummary } from '@/domain/moderation/userCommands';

export const USER_ACTIONS = {
  muteUser: {
    label: 'Mute',
    icon: 'volume-mute',
    isDestructive: false,
    effect: 'They can look around, but not post, comment or chat.',
  },
  unmuteUser: {
    label: 'Lift mute',
    icon: 'volume-high',
    isDestructive: false,
    effect: 'They can share again right away.',
  },
  banUser: {
    label: 'Ban',
    icon: 'ban',
    isDestructive: true,
    effect: 'They are signed out, and everything they shared is erased for good.',
  },
  unbanUser: {
    label: 'Lift ban',
    icon: 'lock-open',
    isDestructive: false,
    effect: 'They can sign in again. What they shared stays erased.',
  },
  revokeStaff: {
    label: 'Revoke',
    icon: 'person-remove',
    isDestructive: true,
    effect: 'They lose access at once. A creator’s profile and content are removed for good.',
  },
} satisfies Record<string, { label: string; icon: IconName; isDestructive: boolean; effect: string }>;

export type UserAction = keyof typeof USER_ACTIONS;

const MEMBER_ACTIONS: Record<UserSummary['status'], UserAction[]> = {
  pending_consent: [],
  active: ['muteUser', 'banUser'],
  muted: ['unmuteUser', 'banUser'],
  banned: ['unbanUser'],
  deleted: [],
};

export function listUserActions({ id, role, status }: UserSummary, moderatorId: string): UserAction[] {
  if (id === moderatorId || status === 'deleted') return [];
  if (role === 'moderator') return ['revokeStaff'];
  return role === 'creator' ? [...MEMBER_ACTIONS[status], 'revokeStaff'] : MEMBER_ACTIONS[status];
}
