import { createNavigationContainerRef } from '@react-navigation/native';

/** The navigator, for dialogs, which lie outside it. */
export const navigationRef = createNavigationContainerRef();
