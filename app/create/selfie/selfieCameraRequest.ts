import { z } from 'zod';

import { defineStoredValue } from '@/services/deviceStorage';

/** Stored while the Selfie screen has the camera open, so that a pending photo goes to its owner only. */
export const selfieCameraRequest = defineStoredValue(
  'selfieCameraRequest',
  1,
  z.object({ groupId: z.string().optional() }),
);
