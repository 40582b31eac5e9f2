export function useLikeEvents() {}
