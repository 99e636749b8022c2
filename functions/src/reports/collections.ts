import { reportSchema } from '@/domain/reports/schema';

import { defineCollection } from '../core/defineCollection';

export const reports = defineCollection('reports', reportSchema);
