// These channels carry commands from the control panel to the app's frame.

/** The message is a test login's tokens. */
export const signInChannel = new BroadcastChannel('preview.signIn');

/** The message is the type of a billing event. */
export const billingEventChannel = new BroadcastChannel('preview.billingEvent');

export const testPushChannel = new BroadcastChannel('preview.testPush');
