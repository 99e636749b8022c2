import type { TextStyle } from '../posts/schema';
import type { TopicId } from '../topics';

/** The gradient behind a topic's catalogue cards and shared quiz results. */
export const TOPIC_GRADIENTS: Record<TopicId, TextStyle['gradient']> = {
  animals: 'green',
  space: 'violet',
  ocean: 'blue',
  magic: 'violet',
  food: 'peach',
  music: 'peach',
  sports: 'green',
  gaming: 'blue',
  movies: 'violet',
  nature: 'green',
  art: 'peach',
};
