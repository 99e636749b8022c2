const BLOCK_CATEGORIES = [
  'email',
  'link',
  'phone',
  'address',
  'school',
  'fullName',
  'socialHandle',
  'bullying',
  'profanity',
] as const;

export const REVIEW_CATEGORIES = ['atRisk', 'unsafeContact'] as const;

export type BlockCategory = (typeof BLOCK_CATEGORIES)[number];
export type ReviewCategory = (typeof REVIEW_CATEGORIES)[number];

export type ScreeningResult =
  | { verdict: 'allow' }
  | { verdict: 'block'; category: BlockCategory }
  | { verdict: 'review'; category: ReviewCategory };
