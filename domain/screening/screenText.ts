import { LinkifyIt } from 'linkify-it';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import type { ScreeningResult } from './categories';

const linkify = new LinkifyIt({ fuzzyLink: true });
const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

export function screenText(text: string): ScreeningResult {
  const link = linkify.match(text)?.[0];
  if (link) return { verdict: 'block', category: link.schema === 'mailto:' ? 'email' : 'link' };
  if (/(?:\d[\s().-]{0,3}){7}/.test(text)) return { verdict: 'block', category: 'phone' };
  if (/hurt(?:ing)? myself/i.test(text)) return { verdict: 'review', category: 'atRisk' };
  if (/where do you live/i.test(text)) return { verdict: 'review', category: 'unsafeContact' };
  if (matcher.hasMatch(text)) return { verdict: 'block', category: 'profanity' };
  return { verdict: 'allow' };
}
