import type { CommandName, CommandRequest, CommandResponse, COMMANDS } from '@/domain/commands';

import type { AnonymousContext, CommandContext } from './context';
import { banUser } from '../accounts/banUser';
import { requestSignInCode, verifySignInCode } from '../accounts/signIn';
import { signUp } from '../accounts/signUp';
import { submitCreatorChallenge } from '../challenges/creatorChallenges';
import { listUpcomingChallenges, scheduleChallenge, unscheduleChallenge } from '../challenges/dailyChallenge';
import { enterChallenge } from '../challenges/enterChallenge';
import { pickChallengeWinner } from '../challenges/pickChallengeWinner';
import { deleteComment } from '../comments/removeComment';
import { resendConsentRequest } from '../consent/resendConsentRequest';
import { blockUser, unblockUser } from '../friends/blockUser';
import {
  acceptFriendRequest,
  declineFriendRequest,
  removeFriend,
  sendFriendRequest,
} from '../friends/friendRequests';
import { getLeaderboard } from '../games/leaderboard';
import { submitScore } from '../games/submitScore';
import { createGroup } from '../groups/createGroup';
import { joinGroup, leaveGroup } from '../groups/memberships';
import { deleteMessage } from '../messages/removeMessage';
import { decideCase } from '../moderation/decideCase';
import { createChildSignInCode, listChildren, setChildToggles } from '../parents/children';
import { deletePost } from '../posts/removePost';
import { requestConfirmationCode } from '../privacy/confirmationCode';
import { deleteChildAccount, isAccountDeleted } from '../privacy/deleteChildAccount';
import { exportChildData } from '../privacy/exportChildData';
import { setAvatar } from '../profiles/setAvatar';
import { shareQuizResult, submitQuizAttempt } from '../quizzes/attempts';
import { withdrawQuiz } from '../quizzes/moderateQuiz';
import { saveQuiz } from '../quizzes/saveQuiz';

type Handlers = {
  [Name in CommandName]: (
    context: (typeof COMMANDS)[Name]['audience'] extends 'anonymous' ? AnonymousContext : CommandContext,
    request: CommandRequest<Name>,
  ) => Promise<CommandResponse<Name> extends null ? void : CommandResponse<Name>>;
};

export const HANDLERS: Handlers = {
  acceptFriendRequest,
  banUser,
  blockUser,
  createChildSignInCode,
  createGroup,
  decideCase,
  declineFriendRequest,
  deleteChildAccount,
  deleteComment,
  deleteMessage,
  deletePost,
  enterChallenge,
  exportChildData,
  getLeaderboard,
  isAccountDeleted,
  joinGroup,
  leaveGroup,
  listChildren,
  listUpcomingChallenges,
  pickChallengeWinner,
  removeFriend,
  requestConfirmationCode,
  requestSignInCode,
  resendConsentRequest,
  saveQuiz,
  scheduleChallenge,
  sendFriendRequest,
  setAvatar,
  setChildToggles,
  shareQuizResult,
  signUp,
  submitCreatorChallenge,
  submitQuizAttempt,
  submitScore,
  unblockUser,
  unscheduleChallenge,
  verifySignInCode,
  withdrawQuiz,
};
