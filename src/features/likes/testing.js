import { buildHttpError, buildId, buildPage, fakeApi } from '../../testing';

/** Answers the candidate, profile, like and skip routes for `profiles`, which are in rank order. */
export function serveProfiles(profiles) {
  const members = profiles.map((profile) => ({ ...profile }));
  const skippedIds = new Set();

  function getMember(userId) {
    const member = members.find((profile) => profile.userId === userId);
    if (!member) {
      throw buildHttpError(404, 'member_not_found');
    }
    return member;
  }

  function listMembers(...relationships) {
    return members.filter(
      ({ userId, relationship }) => relationships.includes(relationship) && !skippedIds.has(userId),
    );
  }

  fakeApi.on('GET /candidates', ({ query }) => ({
    items: listMembers('none', 'likes_you').filter(
      ({ userId }, index) => index < query.limit || query.pinnedIds.includes(userId),
    ),
  }));
  fakeApi.on('GET /profiles/:userId', ({ params }) => getMember(params.userId));
  fakeApi.on('GET /likes', ({ query }) =>
    buildPage(listMembers(query.direction === 'received' ? 'likes_you' : 'liked')),
  );
  fakeApi.on('GET /likes/summary', () => ({
    receivedCount: listMembers('likes_you').length,
    remainingLikeCount: 100,
  }));
  fakeApi.on('PUT /likes/:userId', ({ params }) => {
    const member = getMember(params.userId);
    const match = member.relationship === 'likes_you' ? { id: buildId() } : null;
    member.relationship = match ? 'matched' : 'liked';
    member.matchId = match?.id ?? null;
    return { match, remainingLikeCount: 99 };
  });
  fakeApi.on('PUT /skips/:userId', ({ params }) => {
    skippedIds.add(params.userId);
  });
  fakeApi.on('DELETE /skips/:userId', ({ params }) => {
    skippedIds.delete(params.userId);
  });
}
