import type { TextField } from '../catalogue/formErrors';

interface GameText {
  title: string;
  description: string;
  tags: string[];
  settings: { engine: string; words?: string[] };
}

/** Returns every text that a player can read. Tags and words are listed singly and as one text. */
export function listGameTextFields({ title, description, tags, settings }: GameText): TextField[] {
  const { words = [] } = settings;
  return [
    { path: 'title', text: title },
    { path: 'description', text: description },
    ...[...tags, tags.join(' ')].map((text) => ({ path: 'tags', text })),
    ...[...words, words.join(' ')].map((text) => ({ path: 'words', text })),
  ].filter(({ text }) => text !== '');
}
