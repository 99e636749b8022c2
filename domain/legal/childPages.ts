import type { LegalSection } from './section';

export const CHILD_NOTICE_SECTIONS: LegalSection[] = [
  {
    pictureId: 'koala',
    title: 'You have a made-up name',
    text: 'We never ask for your real name, where you live or your school. We know the month and year you were born, and other kids can’t see that.',
  },
  {
    pictureId: 'palette',
    title: 'We keep what you share',
    text: 'That’s your posts, comments, messages, likes, friends, Groups, quizzes and scores. Drafts stay on your own device.',
  },
  {
    pictureId: 'owl',
    title: 'Helpers keep you safe',
    text: 'A computer checks words, and a grown-up helper looks at every picture before other kids see it.',
  },
  {
    pictureId: 'heartHands',
    title: 'Your grown-up can look',
    text: 'They can see what you share and who your friends are. They can also get a copy of it all, or erase it.',
  },
  {
    pictureId: 'glowingStar',
    title: 'No ads, ever',
    text: 'We don’t sell anything about you, and we don’t follow you to other apps.',
  },
];

export const COMMUNITY_RULE_SECTIONS: LegalSection[] = [
  {
    pictureId: 'heartHands',
    title: 'Be kind',
    text: 'No teasing, name-calling or leaving people out. Say what you’d like to hear!',
  },
  {
    pictureId: 'turtle',
    title: 'Keep private things private',
    text: 'Don’t share your real name, school, address or phone number, or anyone else’s.',
  },
  {
    pictureId: 'tent',
    title: 'Keep it in Doodlecove',
    text: 'No links or other apps. Never ask anyone to meet up or keep a secret.',
  },
  {
    pictureId: 'crayon',
    title: 'Share your own ideas',
    text: 'Post things you made. Nothing scary or rude, and no photos of other people.',
  },
  {
    pictureId: 'owl',
    title: 'Speak up',
    text: 'If something feels wrong, report it and tell a grown-up you trust. You can block anyone, and they won’t be told.',
  },
  {
    pictureId: 'sloth',
    title: 'If a rule is broken',
    text: 'We take the post down. We may give you a break from sharing, or close the account, and then we tell your grown-up.',
  },
];
