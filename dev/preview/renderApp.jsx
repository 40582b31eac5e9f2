import { App } from '../../src/App';
import { i18n } from '../../src/i18n';
import { HAS_LAUNCHED_KEY } from '../../src/store/sessionPersistence';
import { endSession, startSession } from '../../src/store/sessionStore';
import { appStorage } from '../../src/store/storage';
import { signInChannel } from './commandChannels';
import { previewPlatform } from './platform';
import { simulateAppState } from './platform/appState';
import { bindBackButton } from './platform/backButton';
import { failRequestsWhileOffline } from './platform/networkStatus';
import { bindPanelCommands } from './platform/services';
import { SystemOverlay } from './system/SystemOverlay';

async function switchMember({ data: tokens }) {
  await endSession('voluntary');
  startSession(tokens);
}

/** @param {import('react-dom/client').Root} root */
export async function renderApp(root) {
  bindBackButton();
  bindPanelCommands();
  failRequestsWhileOffline();
  simulateAppState();
  signInChannel.addEventListener('message', switchMember);
  // The browser chooses between Japanese and Chinese glyphs by the document's language.
  i18n.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language));
  document.body.classList.add('device');
  document.body.classList.toggle('framed', location.search === '?framed');

  // A browser has no keychain that outlasts its storage, so stored tokens are always this install's.
  await appStorage.setItem(HAS_LAUNCHED_KEY, 'true');

  root.render(
    <>
      <App platform={previewPlatform} />
      <SystemOverlay />
    </>,
  );
}
