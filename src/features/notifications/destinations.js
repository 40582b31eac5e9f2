import { StackActions } from '@react-navigation/native';

import { ROUTES } from '../../routes/names';
import { navigationRef } from '../../routes/navigationRef';

export function isConversationOpen(matchId) {
  const { name, params } = navigationRef.getCurrentRoute();
  return name === ROUTES.CONVERSATION && params.matchId === matchId;
}

/** Opens the screen that a notification concerns. */
export function openDestination({ type, matchId }) {
  if (matchId) {
    navigationRef.navigate(ROUTES.CONVERSATION, { matchId });
  } else if (type === 'like') {
    navigationRef.dispatch(
      StackActions.popTo(ROUTES.TABS, {
        screen: ROUTES.LIKE_LIST,
        params: { direction: 'received' },
      }),
    );
  } else if (type === 'verification') {
    navigationRef.navigate(ROUTES.VERIFICATION);
  }
}
