import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { RootStackParamList } from '@/constants/routes';
import { COLORS } from '@/constants/theme';
import { AccountContext } from '@/context/AccountContext';
import { useAppSelector } from '@/store';
import type { SessionState } from '@/store/sessionSlice';

import { ChallengeEditorScreen } from '../challenges/ChallengeEditorScreen';
import { ChallengeJudgingScreen } from '../challenges/ChallengeJudgingScreen';
import { ChallengeScreen } from '../challenges/ChallengeScreen';
import { CanvasScreen } from '../create/CanvasScreen';
import { CreateScreen } from '../create/CreateScreen';
import { ModerationPendingScreen } from '../create/publish/ModerationPendingScreen';
import { PublishScreen } from '../create/publish/PublishScreen';
import { SelfieScreen } from '../create/selfie/SelfieScreen';
import { CatalogueScreen } from '../discover/CatalogueScreen';
import { CreatorListScreen } from '../discover/CreatorListScreen';
import { PostDetailScreen } from '../feed/PostDetailScreen';
import { TagFeedScreen } from '../feed/TagFeedScreen';
import { GamePreviewScreen } from '../games/GamePreviewScreen';
import { GameScreen } from '../games/GameScreen';
import { CreateGroupScreen } from '../groups/CreateGroupScreen';
import { GroupDetailsScreen } from '../groups/GroupDetailsScreen';
import { GroupScreen } from '../groups/GroupScreen';
import { LegalScreen } from '../legal/LegalScreen';
import { NotificationsScreen } from '../notifications/NotificationsScreen';
import { ConsentWaitScreen } from '../onboarding/ConsentWaitScreen';
import { SignInScreen } from '../onboarding/SignInScreen';
import { SignUpScreen } from '../onboarding/SignUpScreen';
import { WelcomeScreen } from '../onboarding/WelcomeScreen';
import { ChildActivityScreen } from '../parent/activity/ChildActivityScreen';
import { FamilyScreen } from '../parent/FamilyScreen';
import { IdleTimeout } from '../parent/IdleTimeout';
import { SelfieConsentScreen } from '../parent/SelfieConsentScreen';
import { FriendsScreen } from '../profile/FriendsScreen';
import { ProfileScreen } from '../profile/ProfileScreen';
import { QuietHoursScreen } from '../quietHours/QuietHoursScreen';
import { MyQuizzesScreen } from '../quizzes/MyQuizzesScreen';
import { QuizEditorScreen } from '../quizzes/QuizEditorScreen';
import { QuizScreen } from '../quizzes/QuizScreen';
import { BlockedScreen } from '../settings/BlockedScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { GameEditorScreen } from '../staffContent/GameEditorScreen';
import { AuditLogScreen } from '../staffUsers/AuditLogScreen';
import { InviteStaffScreen } from '../staffUsers/InviteStaffScreen';
import { UserRecordScreen } from '../staffUsers/UserRecordScreen';
import { VideoReviewScreen } from '../videos/VideoReviewScreen';
import { VideoScreen } from '../videos/VideoScreen';

import { MemberTabs } from './MemberTabs';
import { ModeratorTabs } from './ModeratorTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background },
};

/** A child who waits for consent has these too. A stroke from the canvas's edge is not a back swipe. */
const CREATE_SCREENS = (
  <>
    <Stack.Screen name="Create" component={CreateScreen} options={{ animation: 'slide_from_bottom' }} />
    <Stack.Screen name="Canvas" component={CanvasScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="Publish" component={PublishScreen} />
    <Stack.Screen name="ModerationPending" component={ModerationPendingScreen} />
  </>
);

/** The screens of each kind of session. The first one opens. */
const SCREENS = {
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </>
  ),
  pendingConsent: (
    <>
      <Stack.Screen name="ConsentWait" component={ConsentWaitScreen} />
      {CREATE_SCREENS}
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </>
  ),
  member: (
    <>
      <Stack.Screen name="MemberTabs" component={MemberTabs} />
      {CREATE_SCREENS}
      <Stack.Screen name="PostDetail" component={PostDetailScreen} />
      <Stack.Screen name="TagFeed" component={TagFeedScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Friends" component={FriendsScreen} />
      <Stack.Screen name="Blocked" component={BlockedScreen} />
      {/* A swipe moves the disguise or plays the game, and from iOS 26 a swipe anywhere would go back. */}
      <Stack.Screen name="Selfie" component={SelfieScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Game" component={GameScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Challenge" component={ChallengeScreen} />
      <Stack.Screen name="ChallengeEditor" component={ChallengeEditorScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
      <Stack.Screen name="GroupDetails" component={GroupDetailsScreen} />
      <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
      <Stack.Screen name="Catalogue" component={CatalogueScreen} />
      <Stack.Screen name="CreatorList" component={CreatorListScreen} />
      <Stack.Screen name="Quiz" component={QuizScreen} />
      <Stack.Screen name="QuizEditor" component={QuizEditorScreen} />
      <Stack.Screen name="MyQuizzes" component={MyQuizzesScreen} />
      <Stack.Screen name="Video" component={VideoScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen
        name="QuietHours"
        component={QuietHoursScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </>
  ),
  parent: (
    <>
      <Stack.Screen name="Family" component={FamilyScreen} />
      <Stack.Screen name="ChildActivity" component={ChildActivityScreen} />
      <Stack.Screen name="SelfieConsent" component={SelfieConsentScreen} />
    </>
  ),
  moderator: (
    <>
      <Stack.Screen name="ModeratorTabs" component={ModeratorTabs} />
      <Stack.Screen name="QuizEditor" component={QuizEditorScreen} />
      <Stack.Screen name="Quiz" component={QuizScreen} />
      <Stack.Screen name="GameEditor" component={GameEditorScreen} />
      <Stack.Screen name="GamePreview" component={GamePreviewScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="VideoReview" component={VideoReviewScreen} />
      <Stack.Screen name="ChallengeJudging" component={ChallengeJudgingScreen} />
      <Stack.Screen name="UserRecord" component={UserRecordScreen} />
      <Stack.Screen name="InviteStaff" component={InviteStaffScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </>
  ),
};

function getSessionKind({ account, isParentSignedIn }: SessionState): keyof typeof SCREENS {
  if (isParentSignedIn) return 'parent';
  if (!account) return 'signedOut';
  if (account.status === 'pending_consent') return 'pendingConsent';
  return account.role === 'moderator' ? 'moderator' : 'member';
}

export function RootNavigator(): ReactNode {
  const account = useAppSelector(({ session }) => session.account);
  const sessionKind = useAppSelector(({ session }) => getSessionKind(session));
  const navigator = (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {SCREENS[sessionKind]}
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
  return (
    <AccountContext value={account}>
      {/* The key discards every screen, and its state, when the user changes. A parent's screens stay when they sign the device's child out. */}
      <NavigationContainer
        key={sessionKind === 'parent' ? sessionKind : `${sessionKind}/${account?.id}`}
        theme={NAVIGATION_THEME}
        documentTitle={{ enabled: false }}
      >
        {sessionKind === 'parent' ? <IdleTimeout>{navigator}</IdleTimeout> : navigator}
      </NavigationContainer>
    </AccountContext>
  );
}
