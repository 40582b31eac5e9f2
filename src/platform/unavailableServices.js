async function rejectBillingCall() {
  throw new Error('Billing is unavailable: this build has no store billing adapter.');
}

function ignoreListener() {
  return () => {};
}

/** @type {import('./types').Billing} */
export const unavailableBilling = {
  getPlans: rejectBillingCall,
  purchase: rejectBillingCall,
  restore: rejectBillingCall,
  onEvent: ignoreListener,
};

/** @type {import('./types').Push} */
export const unavailablePush = {
  isAvailable: false,
  requestPermission: async () => false,
  getToken: async () => null,
  onMessage: ignoreListener,
};
