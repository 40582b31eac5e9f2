import { createElement } from '../dom.js';
import { createErrorState } from './states.js';

/**
 * Shows `skeleton`, and then `renderContent(await fetchData())` or the error state.
 *
 * `reload` keeps the current content visible, but inert, until the new data arrives.
 * `onSettled(isLoaded)` is called after each attempt.
 */
export function createAsyncContent({ skeleton, fetchData, renderContent, onSettled }) {
  const element = createElement('div', { class: 'slot' }, skeleton);
  let latestRequest;

  async function reload() {
    const request = fetchData();
    latestRequest = request;
    element.inert = !element.contains(skeleton);
    const [{ status, value, reason }] = await Promise.allSettled([request]);
    if (request === latestRequest && element.isConnected) {
      const isLoaded = status === 'fulfilled';
      element.inert = false;
      element.replaceChildren(
        isLoaded ? renderContent(value) : createErrorState(reason, handleRetry),
      );
      onSettled?.(isLoaded);
    }
  }

  function handleRetry() {
    element.replaceChildren(skeleton);
    reload();
  }

  reload();
  return { element, reload };
}
