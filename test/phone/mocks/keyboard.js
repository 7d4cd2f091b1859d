import { DeviceEventEmitter, Keyboard, Platform, TextInput } from 'react-native';

export const SCREEN_HEIGHT = 640;
export const KEYBOARD_HEIGHT = 280;

let focused = null;
let isUp = false;

/** The label of the input that is being typed into. */
export const focusedLabel = () => focused?.props['aria-label'];

// The keyboard speaks only as it comes or goes. Passed from one input to another, it says nothing.
function announce() {
  if (isUp === Boolean(focused)) return;
  isUp = !isUp;
  const height = isUp ? KEYBOARD_HEIGHT : 0;
  const endCoordinates = { screenY: SCREEN_HEIGHT - height, height };
  for (const tense of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
    DeviceEventEmitter.emit(`keyboard${tense}${isUp ? 'Show' : 'Hide'}`, { endCoordinates });
}

function moveFocus(input) {
  focused = input;
  setTimeout(announce, 300);
}

const placeOf = (fiber) => (fiber ? [...placeOf(fiber.return), fiber.index] : []);
const [PRECEDING, FOLLOWING] = [2, 4];

Keyboard.dismiss = () => moveFocus(null);

Object.assign(TextInput.prototype, {
  focus() {
    moveFocus(this);
  },
  componentDidMount() {
    if (this.props.autoFocus) this.focus();
  },
  componentWillUnmount() {
    if (focused === this) moveFocus(null);
  },
  compareDocumentPosition(other) {
    const [mine, theirs] = [this, other].map((input) => placeOf(input._reactInternals));
    const fork = mine.findIndex((index, depth) => index !== theirs[depth]);
    return mine[fork] < theirs[fork] ? FOLLOWING : PRECEDING;
  },
});
