import { buildId, buildPage, buildPhoto, buildProfileSummary, fakeApi } from '../../testing';

export function buildPost(overrides) {
  return {
    id: buildId(),
    author: buildProfileSummary(),
    images: [buildPhoto()],
    caption: 'First birdie of the year.',
    likeCount: 2,
    isLiked: false,
    removed: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function servePosts(posts) {
  fakeApi.on('GET /posts', buildPage(posts));
}
