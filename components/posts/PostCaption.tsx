import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';

export function PostCaption({ text, tags }: { text: string; tags: string[] }): ReactNode {
  if (text === '' && tags.length === 0) return null;
  return (
    <AppText>
      {text === '' ? '' : `${text} `}
      <AppText variant="bodyStrong" color="secondary">
        {tags.map((tag) => `#${tag}`).join(' ')}
      </AppText>
    </AppText>
  );
}
