// The preview's localStorage keys. Browser tests write them before the page loads.
export const DEVICE_SETTINGS_KEY = 'preview.deviceSettings';
export const TOKENS_KEY = 'preview.tokens';
