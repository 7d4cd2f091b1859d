import { startTransition, useEffect, useState } from 'react';

/** A value that arrives a frame late, and is null before that. For what must not hold up the figures. */
export function useAfterPaint(value) {
  const [late, setLate] = useState(null);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setLate(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return late;
}
