/** Route names, each with its parameters. Parameters are ids, never objects. */
export const ROUTES = {
  // Signed out
  LANDING: 'Landing',
  SIGN_UP: 'SignUp', // {email?}
  SIGN_UP_CODE: 'SignUpCode',
  SIGN_IN: 'SignIn', // {existingEmail?}
  SIGN_IN_CODE: 'SignInCode',
  PASSWORD_RESET: 'PasswordReset', // {email}
  PASSWORD_RESET_CODE: 'PasswordResetCode',

  // Signed in, without a profile
  PROFILE_SETUP: 'ProfileSetup',

  // Tabs. From outside them: navigation.popTo(ROUTES.TABS, {screen: ROUTES.FEED})
  TABS: 'Tabs',
  CANDIDATES: 'Candidates',
  LIKE_LIST: 'LikeList',
  FEED: 'Feed',
  MATCH_LIST: 'MatchList',
  OWN_PROFILE: 'OwnProfile',

  // Above the tabs
  ACCOUNT_SETTINGS: 'AccountSettings',
  BLOCK_LIST: 'BlockList',
  CALENDAR: 'Calendar',
  COMPOSE_POST: 'ComposePost',
  CONVERSATION: 'Conversation', // {matchId}
  MEMBER_POSTS: 'MemberPosts', // {userId, postId?}
  NOTIFICATION_PREFERENCES: 'NotificationPreferences',
  PLANS: 'Plans',
  PROFILE_DETAIL: 'ProfileDetail', // {userId}
  PROFILE_EDITOR: 'ProfileEditor',
  SAFETY_ADVICE: 'SafetyAdvice',
  VERIFICATION: 'Verification',

  // Signed in or out
  LEGAL_DOCUMENT: 'LegalDocument', // {document: 'terms' | 'privacy'}
};
