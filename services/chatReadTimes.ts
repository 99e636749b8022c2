import { z } from 'zod';

import { defineStoredValue } from './deviceStorage';

/** By Group id, the `sentAt` of the newest message seen. It stays on the device: no one gets read receipts. */
export const storedReadTimes = defineStoredValue('chatReadTimes', 1, z.record(z.string(), z.number()));
