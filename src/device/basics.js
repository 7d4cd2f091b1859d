// The modules that work the same on a phone and in a browser.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { network } from './network.js';

export const basics = {
  storage: AsyncStorage,
  network,
  now: () => new Date(),
  newId: () => randomUUID(),
  reload: () => reloadAppAsync(),
  hideSplash: () => hide(),
  paintBackground: (colour) => setBackgroundColorAsync(colour),
};
