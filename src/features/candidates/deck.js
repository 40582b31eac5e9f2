/** The top card, and the one that a swipe uncovers. */
export const RENDERED_CARD_COUNT = 2;
export const DECK_SIZE = 20;

/**
 * Returns the profiles of `renderedIds` in that order, then the rest of the top `DECK_SIZE` of
 * `candidates`. A rendered member who is not among `candidates` is dropped.
 */
export function buildDeck(candidates, renderedIds) {
  return [
    ...renderedIds.flatMap((renderedId) =>
      candidates.filter(({ userId }) => userId === renderedId),
    ),
    ...candidates.slice(0, DECK_SIZE).filter(({ userId }) => !renderedIds.includes(userId)),
  ];
}
