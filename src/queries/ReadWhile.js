import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useImperativeHandle, useState } from 'react';
import {
  BehindContext,
  ReadsContext,
  RestContext,
  RestingContext,
  ShownContext,
} from '../contexts/shown.js';
import { caughtUp, renew } from './client.js';

/**
 * Around a screen: it reads only while it is `inView`, and is behind until it has read what it missed.
 * Its `ref` says whether it `isBehind`, and lets it `catchUp()` while it is still hidden.
 */
export function ReadWhile({ ref, inView, children }) {
  const client = useQueryClient();
  const [isBehind, setBehind] = useState(false);
  const [isResting, setResting] = useState(false);
  const [reads] = useState(() => new Set());
  const shown = inView && !isResting;

  async function catchUp() {
    const keys = [...reads].map(({ queryKey }) => queryKey);
    if (await renew(client, keys)) setBehind(false);
  }
  useImperativeHandle(ref, () => ({ isBehind, catchUp }));

  useEffect(() => {
    if (shown) return;
    return client.getQueryCache().subscribe(({ type, action }) => {
      if (action?.type === 'invalidate' || type === 'removed') setBehind(true);
    });
  }, [client, shown]);

  useEffect(() => {
    if (!shown || !isBehind) return;
    let stillShown = true;
    caughtUp(client).then(() => stillShown && setBehind(false));
    return () => {
      stillShown = false;
    };
  }, [client, shown, isBehind]);

  return (
    <ShownContext value={shown}>
      <BehindContext value={shown && isBehind}>
        <RestContext value={setResting}>
          <RestingContext value={isResting}>
            <ReadsContext value={reads}>{children}</ReadsContext>
          </RestingContext>
        </RestContext>
      </BehindContext>
    </ShownContext>
  );
}
