import {useEffect, useState} from 'react';

/**
 * Follows `value` one frame behind, so that a tap is answered before a long list is drawn.
 * `useDeferredValue` would slice that drawing between animation frames, and take twice as long.
 */
export function useTrailingValue<T>(value: T, initial: T = value): T {
  const [trailing, setTrailing] = useState(initial);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTrailing(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return trailing;
}
