import { createNavigationContainerRef } from '@react-navigation/native';
import { createRef } from 'react';

/** The navigator, for dialogs, which lie outside it. */
export const navigationRef = createNavigationContainerRef();

/** Holds `open(screen, params, move)`, which makes the move once the screen's first reads are in. */
export const openerRef = createRef();
