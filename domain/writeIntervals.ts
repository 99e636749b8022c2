/** The collections that clients create documents in, and the pace that `firestore.rules` allows. */
export const WRITE_INTERVALS_MS = {
  posts: 2000,
  comments: 1000,
  messages: 1000,
  reports: 1000,
  likes: 250,
  follows: 250,
};

export type ClientCollection = keyof typeof WRITE_INTERVALS_MS;
