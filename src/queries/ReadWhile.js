import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { BehindContext, ShownContext } from '../contexts/shown.js';

/** Around a screen: it reads only while it is `shown`, and is behind until it has read what it missed. */
export function ReadWhile({ shown, children }) {
  const client = useQueryClient();
  const [missedSave, setMissedSave] = useState(false);

  useEffect(() => {
    if (shown && !missedSave) return;
    function look({ action }) {
      if (!shown && action?.type === 'invalidate') setMissedSave(true);
      if (shown && client.isFetching() === 0) setMissedSave(false);
    }
    // The screen's own effects have run by now, so whatever it must read again is under way.
    look({});
    return client.getQueryCache().subscribe((event) => event.type === 'updated' && look(event));
  }, [client, shown, missedSave]);

  return (
    <ShownContext value={shown}>
      <BehindContext value={shown && missedSave}>{children}</BehindContext>
    </ShownContext>
  );
}
