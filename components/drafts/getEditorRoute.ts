import type { Draft } from '@/domain/drafts/schema';

/** A text post is written on the Publish screen itself. */
export function getEditorRoute({ kind }: Pick<Draft, 'kind'>): 'Canvas' | 'Publish' {
  return kind === 'text' ? 'Publish' : 'Canvas';
}
