export function useChatEvents() {}
