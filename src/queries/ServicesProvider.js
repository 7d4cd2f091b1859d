import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ServicesContext } from '../contexts/services.js';
import { createReadClient, outdate } from './client.js';

export function ServicesProvider({ services, children }) {
  const [client] = useState(createReadClient);
  const database = useStore(services.store, (state) => state.database);
  useEffect(() => database?.onChange((written) => outdate(client, written)), [database, client]);

  // Some answers hold amounts as words.
  useEffect(
    () =>
      services.settings.store.subscribe((now, before) => {
        if (now.currencySymbol !== before.currencySymbol) outdate(client);
      }),
    [services, client],
  );
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
