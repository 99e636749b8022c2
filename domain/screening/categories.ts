export const REVIEW_CATEGORIES = ['atRisk', 'unsafeContact'] as const;

export type BlockCategory =
  'email' | 'link' | 'phone' | 'address' | 'school' | 'fullName' | 'socialHandle' | 'bullying' | 'profanity';
export type ReviewCategory = (typeof REVIEW_CATEGORIES)[number];

export type ScreeningResult =
  | { verdict: 'allow' }
  | { verdict: 'block'; category: BlockCategory }
  | { verdict: 'review'; category: ReviewCategory };
