import { useEffect, useState } from 'react';
import { useServices } from '../contexts/services.js';

export function useOnline() {
  const { network } = useServices().device;
  const [online, setOnline] = useState(true);
  useEffect(() => {
    network.isOnline().then(setOnline, () => setOnline(false));
    return network.onChange(setOnline);
  }, [network]);
  return online;
}
