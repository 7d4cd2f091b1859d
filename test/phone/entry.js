// Starts the app through the phone's entry, and works it as a user would.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import '../../index.js';
import { fillWithSample, SAMPLES } from '../../dev/samples/index.js';
import { ServicesProvider } from '../../src/queries/ServicesProvider.js';
import { openServices } from '../../src/services/services.js';
import { dayOf } from '../../src/utils/dates.js';

jest.useFakeTimers({
  now: new Date('2026-03-14T10:00'),
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});

const [[Entry]] = registerRootComponent.mock.calls;
export const { device } = Entry().props;

/** Does something, then lets the reads, renders and animations that follow it finish. */
export async function settled(action) {
  await act(async () => void action?.());
  for (let round = 0; round < 5; round += 1) await act(() => jest.advanceTimersByTimeAsync(200));
}

export const see = (words) =>
  expect(screen.getAllByText(words, { exact: false })[0]).toBeOnTheScreen();
export const press = (role, name) =>
  settled(() => fireEvent.press(screen.getByRole(role, { name })));
export const type = (label, text) =>
  settled(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const propsOf = (Provider) => screen.UNSAFE_getByType(Provider).props;
export const opened = () => propsOf(ServicesProvider).services.store.getState();

export async function start() {
  render(<Entry />);
  await settled();
}

/** The next start finds the books of the last one, which are in memory and so must stay open. */
async function keepBooks() {
  const { calls, results } = openDatabaseAsync.mock;
  const opening = results[calls.findLastIndex(([, , folder]) => !folder)].value;
  openDatabaseAsync.mockReturnValueOnce(opening);
  (await opening).closeAsync = async () => {};
}

/** Android destroys the activity, `meanwhile` happens, and the app is drawn again from nothing. */
export async function restart(meanwhile) {
  await keepBooks();
  screen.unmount();
  await meanwhile?.();
  await start();
}

beforeEach(() => jest.spyOn(console, 'error').mockClear());
afterEach(() => expect(console.error).not.toHaveBeenCalled());

export async function openWithSample() {
  const services = await openServices(device);
  await fillWithSample(services, { ...SAMPLES.usual, days: 21 });
  await keepBooks();
  const { books } = services.store.getState();
  const [{ id: siteId }, { id: fromSiteId }] = await books.sites.list();
  const [[worker], [material], suppliers] = await Promise.all([
    books.workers.list({ siteId }),
    books.materials.list(),
    books.suppliers.names(),
  ]);
  await start();
  see('Total spend');
  return {
    fromSiteId,
    workerId: worker.id,
    materialId: material.id,
    supplierId: suppliers.find(({ name }) => name === 'Kaveri Traders').id,
    date: dayOf(new Date()),
  };
}
