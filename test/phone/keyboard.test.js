import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { navigationRef } from '../../src/contexts/navigation.js';
import { openWithSample, press, settled } from './entry.js';
import { focusedLabel, KEYBOARD_HEIGHT, SCREEN_HEIGHT } from './mocks/keyboard.js';

const open = (name) => settled(() => navigationRef.navigate(name));
const around = (element) => (element ? [element, ...around(element.parent)] : []);

/** Lays out what is around Save, as a phone would, and gives how far that lifts it. */
async function liftOfSave() {
  const layout = { x: 0, y: 0, width: 360, height: SCREEN_HEIGHT };
  const avoiders = around(screen.getByRole('button', { name: 'Save' }))
    .filter(({ type }) => type === KeyboardAvoidingView)
    .map(({ children: [view] }) => view);
  for (const view of avoiders)
    await settled(() => view.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  return avoiders.reduce(
    (sum, { props }) => sum + StyleSheet.flatten(props.style).paddingBottom,
    0,
  );
}

test('Save is above a keyboard that was up before its screen opened', async () => {
  await openWithSample();
  await open('SupplierForm');
  await open('SiteForm');
  expect(focusedLabel()).toBe('Site name');
  expect(await liftOfSave()).toBe(KEYBOARD_HEIGHT);
});

test('Save is above a keyboard that was up before its dialog opened', async () => {
  await openWithSample();
  await open('SiteForm');
  await open('Settings');
  await press('button', /^Currency symbol/);
  expect(focusedLabel()).toBe('Currency symbol');
  expect(await liftOfSave()).toBe(KEYBOARD_HEIGHT);
});

test('Next goes through the fields from the top, unfolded ones included, and ends on Done', async () => {
  await openWithSample();
  await open('SupplierForm');
  await press('button', 'More details');
  const inputs = screen.getAllByLabelText(/./).filter(({ type }) => type === 'TextInput');
  for (const [index, input] of inputs.slice(0, -1).entries()) {
    expect(input).toHaveProp('enterKeyHint', 'next');
    await settled(() => fireEvent(input, 'submitEditing'));
    expect(focusedLabel()).toBe(inputs[index + 1].props['aria-label']);
  }
  expect(inputs.length).toBeGreaterThan(3);
  expect(inputs.at(-1)).toHaveProp('enterKeyHint', 'done');
});
