import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { Progress } from '../../components/Progress.js';
import { useServices } from '../../contexts/services.js';

const CANCEL_AFTER_MS = 30_000;

function Transfer({ label, since, cancel }) {
  const { now } = useServices().device;
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), since + CANCEL_AFTER_MS - now());
    return () => clearTimeout(timer);
  }, [since, now]);
  return <Progress label={label}>{isSlow && <Button label="Cancel" onPress={cancel} />}</Progress>;
}

/** Each call to the drive that is under way, or else `children`. A slow one can be cancelled. */
export function Transfers({ children }) {
  const transfers = useStore(useServices().backups.cloud.store, (state) => state.transfers);
  if (!transfers.length) return children;
  return transfers.map((transfer) => <Transfer key={transfer.id} {...transfer} />);
}
