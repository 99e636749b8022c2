import { groupMemberSchema, groupSchema } from '@/domain/groups/schema';

import { defineCollection } from '../core/defineCollection';

export const groups = defineCollection('groups', groupSchema);
export const groupMembers = defineCollection('groupMembers', groupMemberSchema);
