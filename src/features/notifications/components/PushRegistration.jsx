import { usePushRegistration } from '../push';

/** Render it outside the navigators, so that it also runs during Profile Setup. */
export function PushRegistration() {
  usePushRegistration();

  return null;
}
