import {useEffect} from 'react';
import {surface} from '../Compat/surface';

/** Pair with `aria-live`, which iOS ignores. */
export function useAnnouncement(text: string): void {
  useEffect(() => surface.announce(text), [text]);
}
