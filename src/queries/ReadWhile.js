import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { BehindContext, RestContext, RestingContext, ShownContext } from '../contexts/shown.js';
import { caughtUp } from './client.js';

/** Around a screen: it reads only while it is `inView`, and is behind until it has read what it missed. */
export function ReadWhile({ inView, children }) {
  const client = useQueryClient();
  const [isBehind, setBehind] = useState(false);
  const [isResting, setResting] = useState(false);
  const shown = inView && !isResting;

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
          <RestingContext value={isResting}>{children}</RestingContext>
        </RestContext>
      </BehindContext>
    </ShownContext>
  );
}
