import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['ReportRequest']} request
 * @returns {Promise<Schemas['OwnReport']>}
 */
export function createReport(request) {
  return httpClient.post('/reports', request);
}

/** @returns {Promise<Schemas['Page_BlockedMember_']>} */
export function fetchBlocks({ cursor, signal }) {
  return httpClient.get('/blocks', { params: { cursor }, signal });
}

export function createBlock(userId) {
  return httpClient.put(`/blocks/${userId}`);
}

export function deleteBlock(userId) {
  return httpClient.delete(`/blocks/${userId}`);
}
