/** The top card, and the one that a swipe uncovers. */
export const RENDERED_CARD_COUNT = 2;

/**
 * Returns `pinnedProfiles` in their order and with their latest data, followed by the rest of
 * `rankedProfiles`. A pinned profile that is no longer ranked stays only with `keepsUnranked`.
 */
export function mergeRanking({ pinnedProfiles, rankedProfiles, keepsUnranked }) {
  const rankedById = new Map(rankedProfiles.map((profile) => [profile.userId, profile]));
  const pinnedIds = pinnedProfiles.map(({ userId }) => userId);
  return [
    ...pinnedProfiles
      .filter(({ userId }) => keepsUnranked || rankedById.has(userId))
      .map((profile) => rankedById.get(profile.userId) ?? profile),
    ...rankedProfiles.filter(({ userId }) => !pinnedIds.includes(userId)),
  ];
}
