import type { Toggles } from '../accounts/schema';

/** The toggles as the consent page and the dashboard name them. */
export const TOGGLE_LABELS: { name: keyof Toggles; title: string; description: string }[] = [
  { name: 'chat', title: 'Chat', description: 'Messages in Groups' },
  { name: 'posting', title: 'Posting', description: 'Art, comments, challenges' },
  { name: 'filters', title: 'Filters', description: 'Disguised selfies' },
];
