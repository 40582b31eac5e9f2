import { isSignedIn, sessionEvents, signOut } from './api.js';
import { createButton } from './components/button.js';
import { showErrorToast } from './components/toast.js';
import { getLanguage, t, toggleLanguage } from './i18n.js';
import { refreshQueueCounts } from './queueCounts.js';
import { createShell, getCurrentView } from './shell.js';
import { handleShortcutKey } from './shortcuts.js';
import { createSignInView } from './views/signIn.js';

const POLL_INTERVAL_MS = 30_000;

function renderApp() {
  document.documentElement.lang = getLanguage();
  document.title = `Teeyori ${t('console')}`;
  document.querySelector('dialog')?.close();
  const languageButton = createButton({
    label: t('otherLanguage'),
    icon: 'language',
    variant: 'text',
    onClick: handleLanguageToggle,
  });
  const page = isSignedIn()
    ? createShell({ languageButton, onSignOut: handleSignOut })
    : createSignInView({ languageButton, onSignedIn: renderApp });
  document.getElementById('root').replaceChildren(page);
}

function handleLanguageToggle() {
  toggleLanguage();
  renderApp();
}

function handleSignOut() {
  signOut().catch(showErrorToast);
  renderApp();
}

/** Updates the badges, and reloads the current queue if it was empty and now has an item. */
async function pollQueues() {
  if (!isSignedIn() || document.hidden) {
    return;
  }
  const counts = await refreshQueueCounts();
  if (counts[getCurrentView().countName] > 0 && document.querySelector('.state.empty')) {
    renderApp();
  }
}

sessionEvents.addEventListener('expired', () => {
  renderApp();
  showErrorToast({ code: 'invalid_token' });
});
window.addEventListener('hashchange', renderApp);
document.addEventListener('keydown', handleShortcutKey);
document.addEventListener('visibilitychange', pollQueues);
setInterval(pollQueues, POLL_INTERVAL_MS);
renderApp();
