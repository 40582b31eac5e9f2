export const DEFAULT_PLAN = 'month6';
export const MONTH_COUNTS = { month1: 1, month6: 6, month12: 12 };

/** @param {import('../../platform/types').PlanOffer} offer */
export function getMonthlyPrice({ plan, price }) {
  return price / MONTH_COUNTS[plan];
}

/** Compares `offer` with the highest monthly price of `offers`, and never rounds up. */
export function getSavingPercentage(offer, offers) {
  const highestMonthlyPrice = Math.max(...offers.map(getMonthlyPrice));
  return Math.floor((100 * (highestMonthlyPrice - getMonthlyPrice(offer))) / highestMonthlyPrice);
}
