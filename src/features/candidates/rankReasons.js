import { formatDay, i18n } from '../../i18n';
import { SKILL_LEVELS } from '../../utils/golf';

const REASONS_BY_LEVEL_DISTANCE = ['sameLevel', 'similarLevel'];

/**
 * Returns "Both free Sat, Jan 16 +2", or null without a shared day. It names `selectedDay`
 * if that is shared, and otherwise the earliest day.
 */
export function formatSharedDays(sharedDays, selectedDay) {
  if (sharedDays.length === 0) {
    return null;
  }
  const { day } = sharedDays.find((sharedDay) => sharedDay.day === selectedDay) ?? sharedDays[0];
  const otherDayCount = sharedDays.length - 1;
  return i18n.t(`candidates:reasons.${otherDayCount > 0 ? 'sharedDays' : 'sharedDay'}`, {
    day: formatDay(day, 'short'),
    otherDayCount,
  });
}

/** Returns the texts of what, besides shared days, raises the rank of `profile` for `viewer`. */
export function listSimilarities(profile, viewer) {
  const levelDistance = Math.abs(
    SKILL_LEVELS.indexOf(profile.skillLevel) - SKILL_LEVELS.indexOf(viewer.skillLevel),
  );
  return [
    profile.prefecture === viewer.prefecture && 'samePrefecture',
    REASONS_BY_LEVEL_DISTANCE[levelDistance],
  ]
    .filter(Boolean)
    .map((reason) => i18n.t(`candidates:reasons.${reason}`));
}
