import type { LegalSection } from './section';

/** Recorded with each consent. Increment it whenever the meaning of `NOTICE_SECTIONS` changes. */
export const NOTICE_VERSION = 2;

export const CONSENT_LINK_LIFETIME_DAYS = 7;
export const UNANSWERED_ACCOUNT_LIFETIME_DAYS = 14;

/** The parent's privacy notice, in the consent e-mail, on the consent page and in the app. */
export const NOTICE_SECTIONS: LegalSection[] = [
  {
    pictureId: 'envelope',
    title: 'What we collect',
    text: 'Your e-mail address, which your child gave us so that we could ask you. Your child’s birth month and year, a made-up username and a cartoon avatar. If you agree: the drawings, background photos, posts, comments and Group messages that they share; their likes, friends, follows, blocks, reports and Groups; their quiz results and game scores; and your settings, with the time zone of any quiet hours. We never ask your child for a real name, phone number or location.',
  },
  {
    pictureId: 'palette',
    title: 'Why we collect it',
    text: 'Only to run Doodlecove and keep it safe. There are no ads, no analytics and no purchases, and we sell nothing about your child.',
  },
  {
    pictureId: 'owl',
    title: 'Who sees it',
    text: 'Other Doodlecove members see the username, avatar, badges and whatever your child shares, and friends see their best scores. Text is screened for personal details, and a moderator checks every picture before anyone else sees it. Your e-mail address and your child’s birth month are never shown. Google Firebase stores the data for us, and a mail provider delivers our e-mails.',
  },
  {
    pictureId: 'camera',
    title: 'Selfies need a signed form',
    text: 'Your child can try disguises on their own device. Sharing a disguised selfie also needs a form that you sign. We erase the photo of the form once a moderator has checked it. We keep no face template.',
  },
  {
    pictureId: 'turtle',
    title: 'How long we keep it',
    text: 'Rejected content for 30 days, and Group messages for 90 days. The rest stays until you or your child delete it. We erase an account that goes unused for 12 months, after a warning e-mail.',
  },
  {
    pictureId: 'heartHands',
    title: 'How to refuse or change your mind',
    text: `Choose “Decline”, or do nothing: after ${UNANSWERED_ACCOUNT_LIFETIME_DAYS} days we erase your e-mail address, and the account if it is still waiting for you. Until you agree, a child under 13 can only draw on their own device. Afterwards, “For grown-ups” in the app lets you see their activity, switch features off, set quiet hours, export their data, and withdraw your consent by deleting the account.`,
  },
];
