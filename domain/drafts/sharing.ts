import { type Feature, getFeatureDenial } from '../accounts/permissions';
import type { Account } from '../accounts/schema';
import { parseMentionKeys } from '../posts/mentions';
import { POST_LIMITS, type PostContent } from '../posts/schema';
import { parseCaptionTags, parseTags, removeTrailingTags } from '../posts/tags';

import type { Draft, DraftFields } from './schema';

export type CaptionProblem = 'empty' | 'tooLong' | 'tooManyMentions';
export type TagProblem = 'tooMany' | 'tooLong';

export function getSharingFeature({ kind }: Pick<Draft, 'kind'>): Feature {
  return kind === 'selfie' ? 'sharingSelfies' : 'posting';
}

export function canShareDraft(account: Account, draft: Pick<Draft, 'kind' | 'isShareable'>): boolean {
  return draft.isShareable && getFeatureDenial(account, getSharingFeature(draft)) === null;
}

export function getPostContent({
  caption,
  tagText,
  textStyle,
  groupId,
  challengeId,
}: DraftFields): PostContent {
  return {
    caption: textStyle ? caption.trim() : removeTrailingTags(caption),
    tags: [...new Set([...parseCaptionTags(caption), ...parseTags(tagText)])],
    groupId: challengeId === null ? groupId : null,
  };
}

export function getCaptionProblem(kind: Draft['kind'], { caption }: PostContent): CaptionProblem | null {
  if (kind === 'text' && caption === '') return 'empty';
  if (caption.length > POST_LIMITS.maxCaptionLength) return 'tooLong';
  return parseMentionKeys(caption).length > POST_LIMITS.maxMentions ? 'tooManyMentions' : null;
}

export function getTagProblem({ tags }: PostContent): TagProblem | null {
  if (tags.length > POST_LIMITS.maxTags) return 'tooMany';
  return tags.some((tag) => tag.length > POST_LIMITS.maxTagLength) ? 'tooLong' : null;
}
