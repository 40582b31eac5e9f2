let idCount = 0;

/** Builds a UUID that is unique within the test file. */
export function buildId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildTokens() {
  return { accessToken: `access-${buildId()}`, refreshToken: `refresh-${buildId()}` };
}

export function buildPage(items = [], overrides = {}) {
  return { items, nextCursor: null, ...overrides };
}

export function buildPhoto() {
  const key = buildId();
  return { key, url: `/media/${key}`, thumbnailUrl: `/media/${key}?size=thumbnail` };
}

function buildProfileFields() {
  return {
    userId: buildId(),
    nickname: 'Misaki',
    age: 29,
    gender: 'woman',
    prefecture: '13',
    skillLevel: 'intermediate',
    averageScore: 96,
    yearsPlaying: 4,
    purposes: ['round_partner'],
    bio: 'Early tee times and a long lunch at the turn.',
    photos: [buildPhoto()],
    isVerified: true,
  };
}

/** Builds another member's profile: a verified man, unless `overrides` says otherwise. */
export function buildPublicProfile(overrides) {
  return {
    ...buildProfileFields(),
    nickname: 'Kenta',
    gender: 'man',
    overlappingDays: [],
    relationship: 'none',
    matchId: null,
    ...overrides,
  };
}

export function buildProfileSummary(overrides) {
  const { userId, nickname, isVerified, prefecture, photos } = buildPublicProfile();
  return { userId, nickname, isVerified, prefecture, photo: photos[0], ...overrides };
}

/**
 * Builds the body of `GET /me` for a verified woman. `profile` is merged into her profile; null
 * gives a member who has none.
 */
export function buildCurrentUser({ id = buildId(), profile = {}, ...overrides } = {}) {
  const verification = profile?.verification ?? 'approved';
  return {
    id,
    email: 'misaki@example.com',
    role: 'member',
    signupBirthDate: '1997-05-12',
    profile: profile && {
      ...buildProfileFields(),
      userId: id,
      birthDate: '1997-05-12',
      verification,
      isVerified: verification === 'approved',
      visibility: 'everyone',
      ...profile,
    },
    ...overrides,
  };
}
