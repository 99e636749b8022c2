import type { z } from 'zod';

import type { Account, Role } from '../accounts/schema';

export type CallableName =
  'handleAuthCommand' | 'handleMemberCommand' | 'handleParentCommand' | 'handleStaffCommand';

interface AudienceRule {
  callable: CallableName;
  roles: Role[];
  statuses: Account['status'][];
}

/** Who may send a command, and the callable function that serves them. */
export const AUDIENCES = {
  anonymous: { callable: 'handleAuthCommand', roles: [], statuses: [] },
  pendingChild: { callable: 'handleMemberCommand', roles: ['child'], statuses: ['pending_consent'] },
  child: { callable: 'handleMemberCommand', roles: ['child'], statuses: ['active', 'muted'] },
  member: { callable: 'handleMemberCommand', roles: ['child', 'creator'], statuses: ['active', 'muted'] },
  parent: { callable: 'handleParentCommand', roles: ['parent'], statuses: ['active'] },
  creatorOrModerator: {
    callable: 'handleStaffCommand',
    roles: ['creator', 'moderator'],
    statuses: ['active'],
  },
  moderator: { callable: 'handleStaffCommand', roles: ['moderator'], statuses: ['active'] },
} satisfies Record<string, AudienceRule>;

type Audience = keyof typeof AUDIENCES;

export function defineCommand<A extends Audience, Request extends z.ZodType, Response extends z.ZodType>(
  audience: A,
  request: Request,
  response: Response,
): { audience: A; request: Request; response: Response } {
  return { audience, request, response };
}
