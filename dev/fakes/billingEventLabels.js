/** The label of each `BillingEvent` type, in the preview's panel and a phone's Dev Menu. */
export const BILLING_EVENT_LABELS = {
  payment_succeeded: 'Payment success',
  canceled: 'Cancel',
  period_ended: 'Period end',
  renewal_failed: 'Failed renewal',
};
