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
  formUnreadable: {
    label: 'Can’t be read',
    explanation: 'The photo is too blurry, dark or cropped to read.',
  },
  formIncomplete: { label: 'Not signed or dated', explanation: 'The form needs a signature and a date.' },
} as const;

export type RejectReason = keyof typeof REJECT_REASONS;

const REJECT_REASON_IDS = Object.keys(REJECT_REASONS) as RejectReason[];

export const FORM_REJECT_REASON_IDS: RejectReason[] = ['formUnreadable', 'formIncomplete'];

export const CONTENT_REJECT_REASON_IDS = REJECT_REASON_IDS.filter(
  (id) => !FORM_REJECT_REASON_IDS.includes(id),
);

export const rejectReasonSchema = z.enum(REJECT_REASON_IDS);
