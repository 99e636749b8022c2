import { commentSchema } from '@/domain/comments/schema';

import { defineCollection } from '../core/defineCollection';

export const comments = defineCollection('comments', commentSchema);
