import { MAX_CONSENT_RESENDS_PER_DAY } from '@/domain/accounts/commands';
import { type ErrorCode, getErrorCode } from '@/domain/errors';
import { MAX_FRIENDS } from '@/domain/friends/schema';
import { GROUP_LIMITS } from '@/domain/groups/schema';

export interface ErrorMessage {
  title: string;
  message: string;
}

const ASK_GROWN_UP = 'Ask them if you’d like it back on.';

const ERROR_MESSAGES: Record<ErrorCode, ErrorMessage> = {
  unreachable: { title: 'Can’t connect', message: 'Check your internet, then try again.' },
  serverFailed: { title: 'Something went wrong', message: 'It’s not your fault. Please try again.' },
  storageFailed: {
    title: 'Can’t save on this device',
    message: 'It may be full. Ask a grown-up to make some room.',
  },
  invalidRequest: { title: 'That didn’t work', message: 'Check what you typed, then try again.' },
  rateLimited: {
    title: 'Time for a little break',
    message: 'That was a lot of tries. Come back a bit later.',
  },
  notFound: { title: 'It’s not here anymore', message: 'It may have been deleted.' },
  writeRefused: { title: 'That didn’t go through', message: 'Wait a moment, then try again.' },

  sessionEnded: { title: 'You were signed out', message: 'Sign in again to keep going.' },
  forbidden: { title: 'You can’t do that here', message: 'Go back and try something else.' },
  banned: {
    title: 'This account is closed',
    message: 'It broke the Doodlecove rules. A grown-up can contact us about it.',
  },
  muted: { title: 'You’re on a sharing break', message: 'You can still look around, draw and play.' },
  consentPending: { title: 'Waiting for your grown-up', message: 'You can share once they say yes.' },
  parentMissing: {
    title: 'Link a grown-up first',
    message: 'They can allow Group chat and selfie sharing.',
  },
  postingOff: { title: 'Posting is turned off by your grown-up', message: ASK_GROWN_UP },
  chatOff: { title: 'Chat is turned off by your grown-up', message: ASK_GROWN_UP },
  filtersOff: { title: 'Selfies are turned off by your grown-up', message: ASK_GROWN_UP },
  quietHours: { title: 'It’s quiet time', message: 'You can share and chat again when it’s over.' },
  selfieFormMissing: {
    title: 'This selfie is just for you',
    message: 'To share selfies, your grown-up needs to sign a form first.',
  },

  birthDateInvalid: { title: 'That birthday doesn’t look right', message: 'Check the month and the year.' },
  tooOld: { title: 'Doodlecove is made for kids', message: 'Thanks for stopping by!' },
  usernameInvalid: { title: 'That name isn’t one of ours', message: 'Pick a name from the list.' },
  usernameTaken: { title: 'Someone just took that name', message: 'Here are some new ones to pick from.' },
  emailInvalid: { title: 'That e-mail doesn’t look right', message: 'It should look like name@example.com.' },
  emailUnavailable: {
    title: 'We can’t send e-mail right now',
    message: 'Please try again in a few minutes.',
  },
  resendLimit: {
    title: `That’s ${MAX_CONSENT_RESENDS_PER_DAY} e-mails today`,
    message: 'You can send another one tomorrow.',
  },
  codeInvalid: {
    title: 'That code didn’t work',
    message: 'It’s mistyped, already used or too old. Check it, or get a new one.',
  },

  textBlocked: { title: 'Some words can’t be shared', message: 'Change them and try again.' },
  artworkInvalid: {
    title: 'We can’t read this picture',
    message: 'It’s safe in your drafts. Open it and try again.',
  },
  artworkTooLarge: { title: 'This picture is too big', message: 'Take a few things out and try again.' },
  photoInvalid: { title: 'We can’t open that photo', message: 'Try a different one.' },
  backgroundHasFace: {
    title: 'That photo has a face in it',
    message: 'You can share your drawing without the photo.',
  },
  selfieHasSeveralFaces: {
    title: 'Just you in the picture, please',
    message: 'Photos of friends aren’t allowed.',
  },
  quizLocked: {
    title: 'This quiz is already sent',
    message: 'It can’t be changed while it’s being checked or played.',
  },
  alreadyDecided: { title: 'Already decided', message: 'Another moderator got to this one first.' },
  caseChanged: { title: 'This case has changed', message: 'Look at it again before you decide.' },
  cannotUndo: { title: 'That can’t be undone', message: 'It was changed or deleted after the decision.' },
  cannotAppeal: { title: 'We can’t look at this one again', message: 'You can always make something new!' },
  hasOtherRole: {
    title: 'That address has another role',
    message: 'Revoke its access first, then invite it again.',
  },

  scoreInvalid: { title: 'We can’t count that score', message: 'Play again to get on the leaderboard.' },
  alreadyEntered: {
    title: 'You already entered!',
    message: 'It’s one entry per day, and never two for the same challenge.',
  },
  challengeClosed: { title: 'This challenge has ended', message: 'There’s a new one to try every day.' },
  dateNotSchedulable: { title: 'That day has already started', message: 'Choose one of the coming days.' },

  groupLimit: {
    title: `You can lead up to ${GROUP_LIMITS.maxOwnedGroups} Groups`,
    message: 'Leave one of yours to start a new one. You can still join others!',
  },
  groupFull: {
    title: 'This Group is full',
    message: `A Group can have up to ${GROUP_LIMITS.maxMembers} members. Try another one!`,
  },

  usernameNotFound: {
    title: 'We can’t find that name',
    message: 'Check the spelling and the number at the end.',
  },
  friendLimit: {
    title: 'That’s too many friends',
    message: `Everyone can have up to ${MAX_FRIENDS} friends.`,
  },
};

/** `error` is anything with a `code`; any other value reads as a server fault. */
export function getErrorMessage(error: unknown): ErrorMessage {
  return ERROR_MESSAGES[getErrorCode(error)];
}
