import type { Login } from '@/domain/accounts/commands';

/** The demo accounts that the dev menu signs in to with one tap. */
export const TEST_LOGINS = {
  child: { kind: 'child', username: 'BraveKoala42', description: 'A child' },
  friend: { kind: 'child', username: 'JollyPanda88', description: 'BraveKoala42’s friend' },
  stranger: { kind: 'child', username: 'CosmicOtter17', description: 'A child with no friends yet' },
  parent: { kind: 'parent', email: 'parent@doodlecove.example', description: 'BraveKoala42’s parent' },
  creator: { kind: 'staff', email: 'luna@doodlecove.example', description: 'Luna Inks, a creator' },
  moderator: { kind: 'staff', email: 'moderator@doodlecove.example', description: 'A moderator' },
} satisfies Record<string, Login & { description: string }>;

export type TestLoginName = keyof typeof TEST_LOGINS;
