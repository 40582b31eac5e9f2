import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, for example when a notification is tapped. */
export const navigationRef = createNavigationContainerRef();
