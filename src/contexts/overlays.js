import { guardedContext } from './guardedContext.js';

/**
 * `present(render)` shows the app's one dialog and resolves to what its `close` is given.
 * `notify(message, action)` shows the one snackbar.
 */
export const [OverlayContext, useOverlays] = guardedContext('overlay');

/** Inside a dialog: sets the check that a tap outside it, or the back button, must pass. */
export const [DismissGuardContext, useDismissGuard] = guardedContext('dialog');
