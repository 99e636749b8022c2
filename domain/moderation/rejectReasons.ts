import { z } from 'zod';

/** `label` is for the moderator; `explanation` is what the author reads. */
export const REJECT_REASONS = {
  personalInformation: {
    label: 'Personal information',
    explanation: 'It shows something private, like a name, a place or a number.',
  },
  realPerson: { label: 'A real person can be recognized', explanation: 'It shows a real person’s face.' },
  unkind: { label: 'Unkind', explanation: 'It could hurt someone’s feelings.' },
  scaryOrRude: { label: 'Scary or rude', explanation: 'It’s too scary or rude for some kids here.' },
  unsafe: { label: 'Unsafe', explanation: 'It might not be safe. A grown-up you trust can help.' },
  link: { label: 'Link, QR code or other app', explanation: 'It points to a website or another app.' },
  spam: {
    label: 'Spam or copied',
    explanation: 'It looks copied or repeated. We’d love to see your own idea!',
  },
} as const;

export type RejectReason = keyof typeof REJECT_REASONS;

export const REJECT_REASON_IDS = Object.keys(REJECT_REASONS) as RejectReason[];

export const rejectReasonSchema = z.enum(REJECT_REASON_IDS);
