import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createReadClient } from '../hooks/readQueries.js';
import { formatMoney } from '../utils/money.js';
import { guardedContext } from './guardedContext.js';

const [LedgerContext, useLedger] = guardedContext('ledger');
export { useLedger };

export function LedgerProvider({ ledger, children }) {
  const [client] = useState(createReadClient);
  const database = useStore(ledger.store, (state) => state.database);
  useEffect(() => {
    // Reads that were asked for together are drawn together, in one frame.
    notifyManager.setScheduler((draw) => Promise.resolve(database?.whenIdle()).then(draw));
    return database?.onChange(() => client.invalidateQueries());
  }, [database, client]);
  return (
    <LedgerContext value={ledger}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </LedgerContext>
  );
}

export const useBooks = () => useStore(useLedger().store, (state) => state.books);

export const useSetting = (name) => useStore(useLedger().settings.store, (state) => state[name]);

export function useMoney() {
  const symbol = useSetting('currencySymbol');
  return (paise) => formatMoney(paise, symbol);
}
