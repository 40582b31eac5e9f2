import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
};

/** @type {import('../types').Haptics} */
export const haptics = {
  triggerFeedback(type) {
    trigger(FEEDBACK_TYPES[type]);
  },
};
