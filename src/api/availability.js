import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AvailableDay'][]>} Every marked day from today, in date order. */
export async function fetchAvailability({ signal }) {
  const { items } = await httpClient.get('/me/availability', { signal });
  return items;
}

/**
 * @param {string} day
 * @param {Schemas['Slot']} slot
 * @returns {Promise<Schemas['AvailableDay']>}
 */
export function setAvailability(day, slot) {
  return httpClient.put(`/me/availability/${day}`, { slot });
}

export function clearAvailability(day) {
  return httpClient.delete(`/me/availability/${day}`);
}
