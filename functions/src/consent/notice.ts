/** Recorded with each consent. Increment it whenever the meaning of `NOTICE_SECTIONS` changes. */
export const NOTICE_VERSION = 1;

export const CONSENT_LINK_LIFETIME_DAYS = 7;
export const UNANSWERED_ACCOUNT_LIFETIME_DAYS = 14;

export const NOTICE_SECTIONS = [
  {
    title: 'What we collect',
    text: 'Your e-mail address, which your child gave us so that we could ask you. Your child’s birth month and year, a made-up username and a cartoon avatar. If you agree: what they post, comment and send, their likes, friends and Groups, and their quiz results and game scores. We never ask for a real name, phone number or location.',
  },
  {
    title: 'Why we collect it',
    text: 'Only to run Doodlecove and keep it safe. There are no ads, no analytics and no purchases, and we sell nothing about your child.',
  },
  {
    title: 'Who sees it',
    text: 'Other Doodlecove members see the username, avatar, badges and whatever your child shares. Text is screened for personal details, and a moderator checks every picture before anyone else sees it. A selfie cannot be shared on this approval alone. Your e-mail address and your child’s birth month are never shown. Google Firebase stores the data for us.',
  },
  {
    title: 'How to refuse or change your mind',
    text: `Choose “Decline”, or do nothing: after ${UNANSWERED_ACCOUNT_LIFETIME_DAYS} days we erase the account and your e-mail address. Until you agree, your child can only draw on their own device. Afterwards, “For grown-ups” in the app lets you switch features off, and you can contact us at any time to see or erase your child’s data.`,
  },
];
