/** Carries a test login's tokens from the control panel to the app's frame. */
export const signInChannel = new BroadcastChannel('preview.signIn');
