// What members do, through the public API. Tests use these functions to arrange their state.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { io } from 'socket.io-client';

import { SERVER_DIRECTORY } from './apiServer';

export const LONGEST_NICKNAME = 'ウィークエンドゴルファーのひろしです千葉';

/** Returns the path of an image in server/dev/images, such as `woman-01` or `scene-bunker`. */
export function getImagePath(imageName) {
  return path.join(SERVER_DIRECTORY, 'dev/images', `${imageName}.webp`);
}

/** Returns the key of the upload. */
export async function uploadImage(member, uploadType, imageName) {
  const file = fs.createReadStream(getImagePath(imageName));
  const { key } = await member.api.postForm('/media', { uploadType, file });
  return key;
}

export async function createProfile(account, { gender = 'woman', ...fields }) {
  return account.api.put('/me/profile', {
    nickname: gender === 'woman' ? 'Aoi' : 'Ren',
    gender,
    birthDate: account.birthDate,
    prefecture: '13',
    skillLevel: 'intermediate',
    averageScore: 95,
    yearsPlaying: 4,
    purposes: ['round_partner'],
    bio: 'Weekend golfer who likes an early tee time.',
    photoKeys: [await uploadImage(account, 'profile', `${gender}-01`)],
    ...fields,
  });
}

export async function submitVerification(member) {
  await member.api.post('/me/verification', {
    docKey: await uploadImage(member, 'document', `document-${member.gender}`),
    selfieKey: await uploadImage(member, 'selfie', `selfie-${member.gender}`),
  });
}

export async function approveVerification(moderator, member) {
  const { items } = await moderator.api.get('/moderation/verifications?limit=100');
  const { id } = items.find(({ userId }) => userId === member.userId);
  await moderator.api.post(`/moderation/verifications/${id}/approve`);
}

export async function purchasePremium(member) {
  const { checkoutId } = await member.api.post('/billing/checkout', { plan: 'month1' });
  await member.api.post(`/dev/billing/checkouts/${checkoutId}/payment`);
}

/** Returns the match. Both members have acknowledged it, so neither app shows the match sheet. */
export async function matchMembers(member, partner) {
  await member.api.put(`/likes/${partner.userId}`);
  const { match } = await partner.api.put(`/likes/${member.userId}`);
  await member.api.put(`/matches/${match.id}/acknowledgement`);
  await partner.api.put(`/matches/${match.id}/acknowledgement`);
  return match;
}

/** Returns the stored message. */
export async function sendMessage(member, matchId, body) {
  const socket = io(member.api.defaults.baseURL, {
    auth: { token: member.tokens.accessToken },
    transports: ['websocket'],
    forceNew: true,
    ackTimeout: 15_000,
  });
  try {
    const result = await socket.emitWithAck('message:send', {
      matchId,
      body,
      clientId: randomUUID(),
    });
    if (result.error) {
      throw new Error(`message:send was refused: ${JSON.stringify(result)}`);
    }
    return result.message;
  } finally {
    socket.disconnect();
  }
}
