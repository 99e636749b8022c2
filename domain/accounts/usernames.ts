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

const USERNAME_PATTERN = new RegExp(
  `^(${ADJECTIVES.join('|')})(${ANIMALS.join('|')})(${NUMBERS.join('|')})$`,
);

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
