import type { BlockCategory } from './categories';

const PRIVACY_HINT = 'Let’s keep it private. Take it out and try again.';

export const BLOCK_MESSAGES: Record<BlockCategory, { title: string; hint: string }> = {
  email: { title: 'That looks like an email', hint: PRIVACY_HINT },
  link: { title: 'That looks like a link', hint: 'We don’t share websites here. Take it out and try again.' },
  phone: {
    title: 'That looks like a phone number',
    hint: 'We keep long numbers private. Take it out and try again.',
  },
  address: { title: 'That looks like where someone lives', hint: PRIVACY_HINT },
  school: { title: 'That looks like a school’s name', hint: PRIVACY_HINT },
  fullName: {
    title: 'That looks like a real name',
    hint: 'We use our fun names here. Take it out and try again.',
  },
  socialHandle: {
    title: 'That’s about another app',
    hint: 'Let’s keep our chats here. Take it out and try again.',
  },
  bullying: { title: 'That could hurt someone’s feelings', hint: 'Can you say it in a kind way?' },
  profanity: { title: 'That word isn’t OK here', hint: 'Pick a friendlier word and try again.' },
};
