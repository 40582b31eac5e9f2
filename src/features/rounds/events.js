export function useRoundEvents() {}
