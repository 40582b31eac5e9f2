export const ICONS_BY_TYPE = {
  like: 'heart-outline',
  match: 'account-multiple-outline',
  message: 'chat-outline',
  round: 'golf',
  verification: 'shield-check-outline',
};

export const NOTIFICATION_TYPES = Object.keys(ICONS_BY_TYPE);
