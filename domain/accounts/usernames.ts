import { z } from 'zod';

const ADJECTIVES = `Bold Bouncy Brave Breezy Bright Bubbly Calm Cheery Clever Cosmic Cozy Curious Dandy Daring
  Dazzling Dreamy Eager Epic Fancy Fizzy Fluffy Friendly Frosty Funny Fuzzy Gentle Giggly Glowing Golden Groovy
  Happy Jazzy Jolly Jumpy Kind Lively Lucky Magic Merry Mighty Minty Nifty Noble Peppy Plucky Quick Shiny Silly
  Snappy Snowy Sparkly Speedy Starry Sunny Super Swift Turbo Wise Witty Zippy`.split(/\s+/);

const ANIMALS =
  `Alpaca Badger Bear Bee Bison Bunny Cheetah Crab Dolphin Dragon Duck Eagle Falcon Finch Flamingo Fox
  Frog Gecko Giraffe Hamster Hawk Hedgehog Kitten Koala Lemur Leopard Lion Llama Lobster Lynx Meerkat Moose Narwhal
  Newt Octopus Orca Otter Owl Panda Parrot Penguin Pony Puffin Puppy Rabbit Raccoon Robin Seal Shark Sloth Squid
  Swan Tiger Toucan Turtle Unicorn Walrus Wolf Wombat Zebra`.split(/\s+/);

const EXCLUDED_NUMBERS = [69];
const NUMBERS = Array.from({ length: 90 }, (_, index) => index + 10).filter(
  (number) => !EXCLUDED_NUMBERS.includes(number),
);

const USERNAME_SOURCE = `(${ADJECTIVES.join('|')})(${ANIMALS.join('|')})(${NUMBERS.join('|')})`;
const USERNAME_PATTERN = new RegExp(`^${USERNAME_SOURCE}$`);
const TYPED_USERNAME_PATTERN = new RegExp(USERNAME_SOURCE, 'gi');

/** Accepts only adjective + animal + number from the word lists, so a username holds no free text. */
export const usernameSchema = z.string().regex(USERNAME_PATTERN, 'usernameInvalid');

function pickRandom<Item>(items: Item[]): Item | undefined {
  return items[Math.floor(Math.random() * items.length)];
}

export function generateUsername(): string {
  return `${pickRandom(ADJECTIVES)}${pickRandom(ANIMALS)}${pickRandom(NUMBERS)}`;
}

export function generateDistinctUsernames(count: number): string[] {
  const usernames = new Set<string>();
  while (usernames.size < count) usernames.add(generateUsername());
  return [...usernames];
}

/** Returns each username in `text` once, in lower case. */
export function findUsernameKeys(text: string): string[] {
  return [...new Set(text.toLowerCase().match(TYPED_USERNAME_PATTERN))];
}

/** Replaces `username` in any letter case, but not where it ends a longer one, as LuckyFox12 ends PluckyFox12. */
export function replaceUsername(text: string, username: string, replacement: string): string {
  return text.replace(TYPED_USERNAME_PATTERN, (match) =>
    match.toLowerCase() === username.toLowerCase() ? replacement : match,
  );
}
