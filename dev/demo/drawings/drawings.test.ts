import { artworkSchema } from '@/domain/artwork/schema';
import { TOPIC_IDS } from '@/domain/topics';

import { DEMO_DRAWINGS } from '.';

test.each(Object.entries(DEMO_DRAWINGS))('%s is a valid artwork document', (_name, { artwork }) => {
  expect(artworkSchema.safeParse(artwork).error).toBeUndefined();
});

test('every topic has a drawing', () => {
  const topicIds = Object.values(DEMO_DRAWINGS).map(({ tags }) => tags[0]);

  expect(new Set(topicIds)).toEqual(new Set(TOPIC_IDS));
});
