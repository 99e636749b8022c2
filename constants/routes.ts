import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { GameKind } from '@/domain/games/engines';
import type { GameDefinition } from '@/domain/games/schema';

export type MemberTabParamList = {
  Home: undefined;
  Discover: undefined;
  Groups: undefined;
  Me: undefined;
};

export type ModeratorTabParamList = {
  Review: undefined;
  Challenges: undefined;
  Content: undefined;
  Users: undefined;
};

/** Every screen of the root stack. `RootNavigator` mounts those that the session allows. */
export type RootStackParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: { kind: 'child' | 'parent' | 'staff' };
  ConsentWait: undefined;

  MemberTabs: NavigatorScreenParams<MemberTabParamList> | undefined;
  PostDetail: { postId: string };
  TagFeed: { tag: string };
  Profile: { userId: string };
  Friends: undefined;
  Blocked: undefined;
  /** `photoUri` is a photo that was taken before Android ended the app. */
  Selfie: { groupId?: string; photoUri?: string } | undefined;
  /** Without `draftId`, a new drawing; `groupId` and `challengeId` preset where it is published. */
  Canvas: { draftId?: string; groupId?: string; challengeId?: string } | undefined;
  Create: { groupId?: string } | undefined;
  /** Without `draftId`, a new text post. */
  Publish: { draftId?: string; groupId?: string } | undefined;
  ModerationPending: { draftId: string };
  Catalogue: { kind: 'quizzes' | 'puzzles' | 'games' | 'videos' };
  CreatorList: undefined;
  Video: { videoId: string };
  Quiz: { quizId: string };
  /** Without `quizId`, a new quiz. */
  QuizEditor: { quizId?: string } | undefined;
  MyQuizzes: undefined;
  Game: { gameId: string };
  /** Without `challengeId`, today's Daily Challenge. */
  Challenge: { challengeId?: string } | undefined;
  ChallengeEditor: undefined;
  Group: { groupId: string };
  GroupDetails: { groupId: string };
  CreateGroup: undefined;
  Notifications: undefined;
  Settings: undefined;
  QuietHours: undefined;
  /** `page` opens first; the screen also has the other notice, the rules and the contact details. */
  Legal: { page: 'childNotice' | 'parentNotice' };

  Family: undefined;
  ChildActivity: { childId: string; username: string };
  SelfieConsent: { childId: string };
  ModeratorTabs: NavigatorScreenParams<ModeratorTabParamList> | undefined;
  ChallengeJudging: { challengeId: string };
  /** Without `definition`, a new game of `kind`. */
  GameEditor: { kind: GameKind; definition?: GameDefinition };
  GamePreview: { definition: GameDefinition };
  VideoReview: { videoId: string };
  UserRecord: { userId: string };
  InviteStaff: undefined;
  AuditLog: undefined;
};

declare global {
  namespace ReactNavigation {
    // Types `useNavigation` everywhere, as React Navigation documents.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

export interface ScreenProps<Name extends keyof RootStackParamList> {
  route: RouteProp<RootStackParamList, Name>;
}
