import { useStore } from 'zustand';
import { formatMoney } from '../utils/money.js';
import { guardedContext } from './guardedContext.js';

export const [ServicesContext, useServices] = guardedContext('services');

export const useBooks = () => useStore(useServices().store, (state) => state.books);

export const useSetting = (name) => useStore(useServices().settings.store, (state) => state[name]);

export function useMoney() {
  const symbol = useSetting('currencySymbol');
  return (paise) => formatMoney(paise, symbol);
}
