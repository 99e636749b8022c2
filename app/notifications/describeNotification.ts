import type { NavigationProp } from '@react-navigation/native';

import type { TintName } from '@/constants/theme';
import { REJECT_REASONS } from '@/domain/moderation/rejectReasons';
import type { AppNotification } from '@/domain/notifications';
import type { PictureId } from '@/domain/pictures';

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

interface NotificationDescription {
  title: string;
  message?: string;
  pictureId: PictureId;
  tint: TintName;
  openTarget: (navigation: Navigation) => void;
}

function formatActors({ actor, actorCount }: AppNotification): string {
  const name = actor?.username ?? 'Someone';
  const otherCount = actorCount - 1;
  if (otherCount <= 0) return name;
  return `${name} and ${otherCount} ${otherCount === 1 ? 'other' : 'others'}`;
}

export function describeNotification(notification: AppNotification): NotificationDescription {
  const { type, refId, subject, rejectReason } = notification;
  const actors = formatActors(notification);
  const openPost = (navigation: Navigation): void => navigation.navigate('PostDetail', { postId: refId });
  const openProfile = (navigation: Navigation): void => navigation.navigate('Profile', { userId: refId });
  const openChallenge = (navigation: Navigation): void =>
    navigation.navigate('Challenge', { challengeId: refId });

  switch (type) {
    case 'postApproved':
      return {
        title: 'Your post is shared!',
        message: 'A moderator checked it and said yes.',
        pictureId: 'partyPopper',
        tint: 'green',
        openTarget: openPost,
      };
    case 'postRejected':
      return {
        title: 'We couldn’t share your post',
        message: rejectReason ? REJECT_REASONS[rejectReason].explanation : undefined,
        pictureId: 'shield',
        tint: 'yellow',
        openTarget: openPost,
      };
    case 'postRemoved':
    case 'commentRejected':
      return {
        title: type === 'postRemoved' ? 'We took your post down' : 'We couldn’t share your comment',
        message: rejectReason ? REJECT_REASONS[rejectReason].explanation : undefined,
        pictureId: 'shield',
        tint: 'yellow',
        openTarget: openPost,
      };
    case 'comment':
      return {
        title: `${actors} commented on your post`,
        pictureId: 'speechBubble',
        tint: 'blue',
        openTarget: openPost,
      };
    case 'scorePassed':
      return {
        title: `${actors} passed your score`,
        message: `Want another go at ${subject}?`,
        pictureId: 'gameController',
        tint: 'blue',
        openTarget: (navigation) => navigation.navigate('Game', { gameId: refId }),
      };
    case 'challengeWon':
      return {
        title: 'You won the challenge!',
        message: subject,
        pictureId: 'trophy',
        tint: 'yellow',
        openTarget: openChallenge,
      };
    case 'challengeEnded':
      return {
        title: 'The challenge results are in!',
        message: subject,
        pictureId: 'medal',
        tint: 'violet',
        openTarget: openChallenge,
      };
    case 'challengeApproved':
      return {
        title: 'Your challenge is open!',
        message: subject,
        pictureId: 'partyPopper',
        tint: 'green',
        openTarget: openChallenge,
      };
    case 'challengeRejected':
      return {
        title: 'We couldn’t share your challenge',
        message: rejectReason ? REJECT_REASONS[rejectReason].explanation : undefined,
        pictureId: 'shield',
        tint: 'yellow',
        openTarget: (navigation) => navigation.navigate('ChallengeEditor'),
      };
    case 'quizApproved':
      return {
        title: 'Your quiz is live!',
        message: 'A moderator checked it. Everyone can play it now.',
        pictureId: 'partyPopper',
        tint: 'green',
        openTarget: (navigation) => navigation.navigate('Quiz', { quizId: refId }),
      };
    case 'quizRejected':
      return {
        title: 'Your quiz needs a change',
        message: rejectReason ? REJECT_REASONS[rejectReason].explanation : undefined,
        pictureId: 'memo',
        tint: 'yellow',
        openTarget: (navigation) => navigation.navigate('MyQuizzes'),
      };
    case 'groupRemoved':
      return {
        title: 'A moderator closed your Group',
        message: rejectReason ? REJECT_REASONS[rejectReason].explanation : undefined,
        pictureId: 'shield',
        tint: 'yellow',
        openTarget: (navigation) => navigation.navigate('Group', { groupId: refId }),
      };
    case 'moderatorNote':
      return {
        title: 'A note from the moderator',
        message: subject,
        pictureId: 'memo',
        tint: 'violet',
        openTarget: (navigation) => navigation.navigate('MemberTabs', { screen: 'Me' }, { pop: true }),
      };
    case 'reportReviewed':
      return {
        title: 'Thank you for your report',
        message: 'A moderator looked at it. You help keep Doodlecove kind.',
        pictureId: 'shield',
        tint: 'green',
        openTarget: (navigation) => navigation.navigate('MemberTabs', { screen: 'Home' }, { pop: true }),
      };
    case 'like':
      return { title: `${actors} liked your post`, pictureId: 'heart', tint: 'pink', openTarget: openPost };
    case 'mention':
      return {
        title: `${actors} mentioned you`,
        pictureId: 'megaphone',
        tint: 'violet',
        openTarget: openPost,
      };
    case 'friendRequest':
      return {
        title: `${actors} wants to be friends`,
        pictureId: 'wavingHand',
        tint: 'blue',
        openTarget: openProfile,
      };
    case 'friendAccepted':
      return {
        title: `You and ${actors} are friends!`,
        pictureId: 'handshake',
        tint: 'peach',
        openTarget: openProfile,
      };
  }
}
