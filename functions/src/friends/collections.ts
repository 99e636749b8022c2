import { blockSchema, followSchema, friendshipSchema } from '@/domain/friends/schema';

import { defineCollection } from '../core/defineCollection';

export const friendships = defineCollection('friendships', friendshipSchema);
export const blocks = defineCollection('blocks', blockSchema);
export const follows = defineCollection('follows', followSchema);
