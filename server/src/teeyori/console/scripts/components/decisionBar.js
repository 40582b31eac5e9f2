import { postDecision } from '../api.js';
import { createElement } from '../dom.js';
import { createButton, runWithProgress } from './button.js';
import { showErrorToast, showSuccessToast } from './toast.js';

const REVIEW_DELAY_MS = 1000;
// These refusals mean that the item changed on the server, so that a retry cannot succeed.
const STALE_ITEM_CODES = ['already_decided', 'account_deleted', 'verification_not_found'];

/**
 * @typedef {object} Decision
 * @property {object} button The options of `createButton`.
 * @property {string} path The route that the decision is posted to.
 * @property {() => object} [getBody]
 * @property {() => boolean} [isAllowed] Read whenever the bar unlocks.
 * @property {() => boolean | Promise<boolean>} [shouldSubmit] Validates, or asks for confirmation.
 * @property {string} successMessage
 */

/**
 * The buttons that decide one item.
 *
 * They unlock `REVIEW_DELAY_MS` after `startReview`, which the caller calls once the item is
 * visible. A press during the delay restarts it, so no series of rapid presses or clicks that
 * began on the previous item can decide this one.
 *
 * @param {{note: string, decisions: Decision[], onDecided: () => void}} options
 */
export function createDecisionBar({ note, decisions, onDecided }) {
  let reviewTimer = null;
  const buttons = decisions.map((decision) =>
    createButton({
      ...decision.button,
      'aria-disabled': true,
      onClick: (event) => handlePress(event.currentTarget, decision),
    }),
  );

  function setLocked(isLocked) {
    decisions.forEach(({ isAllowed = () => true }, index) => {
      buttons[index].ariaDisabled = isLocked || !isAllowed();
    });
  }

  function startReview() {
    clearTimeout(reviewTimer);
    reviewTimer = setTimeout(() => {
      reviewTimer = null;
      setLocked(false);
    }, REVIEW_DELAY_MS);
  }

  async function handlePress(button, { shouldSubmit = () => true, ...decision }) {
    if (reviewTimer) {
      startReview();
    } else if (button.ariaDisabled === 'false' && (await shouldSubmit())) {
      await runWithProgress(button, () => submitDecision(decision));
    }
  }

  async function submitDecision({ path, getBody, successMessage }) {
    setLocked(true);
    try {
      await postDecision(path, getBody?.());
      showSuccessToast(successMessage);
    } catch (error) {
      showErrorToast(error);
      if (!STALE_ITEM_CODES.includes(error.code)) {
        setLocked(false);
        return;
      }
    }
    onDecided();
  }

  const noteText = createElement('p', { class: 'muted' }, note);
  const element = createElement('div', { class: 'decision-bar' }, noteText, buttons);
  return { element, startReview };
}
