const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/**
 * Generate a version 4 UUID for an idempotency key. Hermes has no `crypto`, so the digits come
 * from `Math.random`: never use the result as a secret.
 */
export function generateUuid() {
  return UUID_TEMPLATE.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}
