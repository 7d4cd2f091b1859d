import { useEffect, useState } from 'react';
import { openServices } from '../services/services.js';

/**
 * The `services` over a device once it is open, or the `error` that stopped it. Until then, older
 * books say how far they are `upgraded`.
 */
export function useOpenedServices(device) {
  const [outcome, setOutcome] = useState({});
  const [tries, setTries] = useState(1);
  useEffect(() => {
    const onProgress = (upgraded) => setOutcome({ upgraded });
    const opening = openServices(device, { onProgress }).then(
      (services) => ({ services }),
      (error) => ({ error }),
    );
    opening.then(setOutcome);
    return () => void opening.then(({ services }) => services?.close());
  }, [device, tries]);
  return { ...outcome, retry: () => setTries(tries + 1) };
}
