import type { CommandName, CommandRequest, CommandResponse, COMMANDS } from '@/domain/commands';

import { banUser, unbanUser } from '../accounts/banUser';
import { requestSignInCode, verifySignInCode } from '../accounts/signIn';
import { signUp } from '../accounts/signUp';
import { saveGame, setGameState } from '../catalogue/manageGames';
import { getVideoPreviewToken, setVideoApproval } from '../catalogue/manageVideos';
import { republishQuiz } from '../catalogue/republishQuiz';
import { submitCreatorChallenge } from '../challenges/creatorChallenges';
import { listUpcomingChallenges, scheduleChallenge, unscheduleChallenge } from '../challenges/dailyChallenge';
import { enterChallenge } from '../challenges/enterChallenge';
import { pickChallengeWinner } from '../challenges/pickChallengeWinner';
import { deleteComment } from '../comments/removeComment';
import { getOperator } from '../consent/getOperator';
import { inviteParent } from '../consent/inviteParent';
import { resendConsentRequest } from '../consent/resendConsentRequest';
import { emailSelfieForm, submitSelfieForm, withdrawSelfieConsent } from '../consent/selfieForms';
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
import { appealPost } from '../moderation/appealPost';
import { claimCases, listQueueSummaries } from '../moderation/claimCases';
import { decideCase } from '../moderation/decideCase';
import { undoDecision } from '../moderation/undoDecision';
import { listChildActivity, removeChildFriend, removeChildPost } from '../parents/childActivity';
import {
  createChildSignInCode,
  listChildren,
  setChildToggles,
  signOutChildEverywhere,
} from '../parents/children';
import { getChildWeek } from '../parents/getChildWeek';
import { extendParentSession } from '../parents/parentSessions';
import { setQuietHours } from '../parents/quietHours';
import { deletePost } from '../posts/removePost';
import { requestConfirmationCode } from '../privacy/confirmationCode';
import { deleteChildAccount, isAccountDeleted } from '../privacy/deleteChildAccount';
import { exportChildData } from '../privacy/exportChildData';
import { setAvatar } from '../profiles/setAvatar';
import { shareQuizResult, submitQuizAttempt } from '../quizzes/attempts';
import { withdrawQuiz } from '../quizzes/moderateQuiz';
import { saveQuiz } from '../quizzes/saveQuiz';
import { muteUser, unmuteUser } from '../staff/muteUser';
import { inviteStaff, revokeStaff } from '../staff/staffMembers';
import { listUserContent, removeContent } from '../staff/userContent';
import { findUsers, getUserRecord, listAuditEntries } from '../staff/userRecords';

import type { AnonymousContext, CommandContext } from './context';

type Handlers = {
  [Name in CommandName]: (
    context: (typeof COMMANDS)[Name]['audience'] extends 'anonymous' ? AnonymousContext : CommandContext,
    request: CommandRequest<Name>,
  ) => Promise<CommandResponse<Name> extends null ? void : CommandResponse<Name>>;
};

export const HANDLERS: Handlers = {
  acceptFriendRequest,
  appealPost,
  banUser,
  blockUser,
  claimCases,
  createChildSignInCode,
  createGroup,
  decideCase,
  declineFriendRequest,
  deleteChildAccount,
  deleteComment,
  deleteMessage,
  deletePost,
  emailSelfieForm,
  enterChallenge,
  exportChildData,
  extendParentSession,
  findUsers,
  getChildWeek,
  getLeaderboard,
  getOperator,
  getUserRecord,
  getVideoPreviewToken,
  inviteParent,
  inviteStaff,
  isAccountDeleted,
  joinGroup,
  leaveGroup,
  listAuditEntries,
  listChildActivity,
  listChildren,
  listQueueSummaries,
  listUpcomingChallenges,
  listUserContent,
  muteUser,
  pickChallengeWinner,
  removeChildFriend,
  removeChildPost,
  removeContent,
  removeFriend,
  republishQuiz,
  requestConfirmationCode,
  requestSignInCode,
  resendConsentRequest,
  revokeStaff,
  saveGame,
  saveQuiz,
  scheduleChallenge,
  sendFriendRequest,
  setAvatar,
  setChildToggles,
  setGameState,
  setQuietHours,
  setVideoApproval,
  shareQuizResult,
  signOutChildEverywhere,
  signUp,
  submitCreatorChallenge,
  submitQuizAttempt,
  submitScore,
  submitSelfieForm,
  unbanUser,
  unblockUser,
  undoDecision,
  unmuteUser,
  unscheduleChallenge,
  verifySignInCode,
  withdrawQuiz,
  withdrawSelfieConsent,
};
