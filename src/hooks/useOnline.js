import { useEffect, useState } from 'react';
import { useLedger } from '../contexts/ledger.js';

export function useOnline() {
  const { network } = useLedger().device;
  const [online, setOnline] = useState(true);
  useEffect(() => {
    network.isOnline().then(setOnline, () => setOnline(false));
    return network.onChange(setOnline);
  }, [network]);
  return online;
}
