import { Keyboard } from 'react-native';
import { createStore } from 'zustand';
import { Progress } from '../components/Progress.js';
import { navigationRef } from '../contexts/navigation.js';
import { CalendarDialog } from './CalendarDialog.js';
import { Dialog } from './Dialog.js';
import { Menu } from './Menu.js';
import { Question } from './Question.js';
import { RangeDialog } from './RangeDialog.js';

const DOUBLE_TAP_MS = 400;

const screenInFront = () => navigationRef.isReady() && navigationRef.getCurrentRoute()?.key;

/** The state of the dialog, the snackbar and the tap shield. contexts/overlays.js hands it out. */
export function createOverlays() {
  const store = createStore(() => ({ dialogs: [], note: null, shieldAt: null }));
  let count = 0;
  let lastTouch = null;
  let shieldTimer;

  /** When what is under the finger changes, the second half of a double tap must not hit it. */
  function shield() {
    store.setState({ shieldAt: lastTouch });
    clearTimeout(shieldTimer);
    shieldTimer = setTimeout(() => store.setState({ shieldAt: null }), DOUBLE_TAP_MS);
  }

  const present = (render, { firm = false } = {}) =>
    new Promise((resolve) => {
      const key = (count += 1);
      let mayDismiss = () => !firm;
      function close(answer) {
        store.setState(({ dialogs }) => ({
          dialogs: dialogs.filter((other) => other.key !== key),
        }));
        shield();
        resolve(answer);
      }
      const dialog = {
        key,
        close,
        content: render(close),
        guard: (check) => void (mayDismiss = check),
        dismiss: async () => (await mayDismiss()) && close(),
      };
      Keyboard.dismiss();
      store.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
      shield();
    });

  function wait(label, work) {
    const running = work();
    present(
      (close) => {
        running.then(close, close);
        return (
          <Dialog title="Please wait">
            <Progress label={label} />
          </Dialog>
        );
      },
      { firm: true },
    );
    return running;
  }

  const notify = (message, action) =>
    store.setState({ note: { key: (count += 1), message, action, screen: screenInFront() } });

  /** An Undo is on offer only while what it would undo is on screen. */
  const withdrawAction = () => store.setState(({ note }) => ({ note: note?.action ? null : note }));

  function screenChanged() {
    shield();
    if (store.getState().note?.screen !== screenInFront()) withdrawAction();
  }

  const show = (Content, props) => present((close) => <Content {...props} close={close} />);

  return {
    store,
    present,
    wait,
    // A warning is an Error, whose message a spread would leave behind.
    ask: (question) => show(Question, { ...question, message: question.message }),
    menu: (title, items) => show(Menu, { title, items }),
    showCalendar: (calendar) => show(CalendarDialog, calendar),
    chooseRange: (proposal) => show(RangeDialog, { proposal }),
    closeDialogs: () => store.getState().dialogs.forEach(({ close }) => close()),
    touched: (point) => void (lastTouch = point),
    notify,
    withdrawAction,
    screenChanged,
  };
}
