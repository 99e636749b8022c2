import { messageSchema } from '@/domain/messages/schema';

import { defineCollection } from '../core/defineCollection';

export const messages = defineCollection('messages', messageSchema);
