/**
 * The root key of each resource. A feature appends its parameters, as in
 * `[...queryKeys.profiles, userId]`, and any feature may invalidate a root.
 */
export const queryKeys = {
  me: ['me'],
  availability: ['availability'],
  blocks: ['blocks'],
  candidates: ['candidates'],
  likes: ['likes'],
  matches: ['matches'],
  messages: ['messages'],
  notificationPreferences: ['notificationPreferences'],
  planOffers: ['planOffers'],
  posts: ['posts'],
  profiles: ['profiles'],
  pushToken: ['pushToken'],
  rounds: ['rounds'],
  subscription: ['subscription'],
  verification: ['verification'],
};

export const matchKeys = {
  lists: [...queryKeys.matches, 'list'],
  details: [...queryKeys.matches, 'detail'],
  unreadCount: [...queryKeys.matches, 'unreadCount'],
};

export const roundKeys = {
  details: [...queryKeys.rounds, 'detail'],
  upcoming: [...queryKeys.rounds, 'upcoming'],
};

/** The keys of mutations that other components observe. A decision is a like or a skip. */
export const mutationKeys = {
  decisions: ['decisions'],
  like: ['decisions', 'like'],
  skip: ['decisions', 'skip'],
};
