import { showToast } from '../../src/components';

const MESSAGES_BY_CODE = {
  invalid_token: 'Sign in first.',
  push_token_not_found: 'No push token is registered. Turn on notifications in Settings first.',
  subscription_not_found: 'This member has no subscription. Buy a plan as a man first.',
};

/** Shows why a billing event or a test push that a developer requested was refused. */
export function showCommandError(error) {
  showToast(MESSAGES_BY_CODE[error.code] ?? error.message, { tone: 'error' });
}
