import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { openLedger } from '../services/ledger.js';

/** The ledger over a device, once it is open. The splash stays up until then. */
export function useOpenedLedger(device) {
  const [ledger, setLedger] = useState(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    const opening = openLedger(device);
    opening.then(setLedger, showBoundary).finally(device.hideSplash);
    return () =>
      void opening.then(
        (opened) => opened.close(),
        () => {},
      );
  }, [device, showBoundary]);
  return ledger;
}
