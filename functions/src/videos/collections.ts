import { videoSchema } from '@/domain/videos/video';

import { defineCollection } from '../core/defineCollection';

export const videos = defineCollection('videos', videoSchema);
