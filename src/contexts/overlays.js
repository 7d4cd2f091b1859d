import { guardedContext } from './guardedContext.js';

/**
 * `present(render)` shows the app's one dialog and resolves to what its `close` is given.
 * `ask(question)` and `menu(title, items)` are the usual ones. `wait(label, work)` holds the screen
 * for work that nothing else may overlap. `notify(message, action)` shows the one snackbar.
 */
export const [OverlayContext, useOverlays] = guardedContext('overlay');

/** Inside a dialog: sets the check that a tap outside it, or the back button, must pass. */
export const [DismissGuardContext, useDismissGuard] = guardedContext('dialog');
