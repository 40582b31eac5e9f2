export function useBillingEvents() {}
