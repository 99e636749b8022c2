import { Fragment, type ReactNode } from 'react';

import type { MentionedUser } from '@/domain/posts/schema';

import { AppText } from '../ui/AppText';

import { MentionText } from './MentionText';

interface PostCaptionProps {
  text: string;
  tags: string[];
  mentionedUsers?: MentionedUser[];
  /** Makes the tags links. */
  onTagPress?: (tag: string) => void;
}

export function PostCaption({ text, tags, mentionedUsers = [], onTagPress }: PostCaptionProps): ReactNode {
  if (text === '' && tags.length === 0) return null;
  return (
    <AppText>
      <MentionText text={text} mentionedUsers={mentionedUsers} />
      {tags.map((tag, index) => (
        <Fragment key={index}>
          {(index > 0 || text !== '') && ' '}
          <AppText
            role={onTagPress && 'link'}
            variant="bodyStrong"
            color="secondary"
            onPress={onTagPress && (() => onTagPress(tag))}
          >
            #{tag}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
