import { postSchema } from '@/domain/posts/schema';

import { defineCollection } from '../core/defineCollection';

export const posts = defineCollection('posts', postSchema);
