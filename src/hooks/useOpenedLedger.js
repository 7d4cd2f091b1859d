import { useEffect, useState } from 'react';
import { openLedger } from '../services/ledger.js';

/** The `ledger` over a device once it is open, or the `error` that stopped it. The splash stays until then. */
export function useOpenedLedger(device) {
  const [outcome, setOutcome] = useState({});
  const [tries, setTries] = useState(1);
  useEffect(() => {
    const opening = openLedger(device).then(
      (ledger) => ({ ledger }),
      (error) => ({ error }),
    );
    opening.then(setOutcome).finally(device.hideSplash);
    return () => void opening.then(({ ledger }) => ledger?.close());
  }, [device, tries]);
  return { ...outcome, retry: () => setTries(tries + 1) };
}
