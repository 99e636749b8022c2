import type { PictureId } from '../pictures';

/** In the order of the filter strip. The page starts with the first one selected. */
export const SELFIE_FILTERS = [
  { id: 'royalPig', label: 'Royal Oink', icon: 'crown' },
  { id: 'puppy', label: 'Silly Pup', icon: 'dog' },
  { id: 'monster', label: 'Fuzz Monster', icon: 'spaceMonster' },
  { id: 'diver', label: 'Fish Tank', icon: 'divingMask' },
  { id: 'unicorn', label: 'Unicorn', icon: 'unicorn' },
  { id: 'breakfast', label: 'Breakfast', icon: 'pancakes' },
  { id: 'pirateCat', label: 'Captain Meow', icon: 'cat' },
  { id: 'mustache', label: 'Fancy Pants', icon: 'topHat' },
  { id: 'frog', label: 'Snack Time', icon: 'frog' },
  { id: 'panda', label: 'DJ Panda', icon: 'panda' },
  { id: 'potato', label: 'Potato', icon: 'potato' },
  { id: 'alien', label: 'Space Goof', icon: 'alien' },
] as const satisfies readonly { id: string; label: string; icon: PictureId }[];

export type SelfieFilterId = (typeof SELFIE_FILTERS)[number]['id'];
