import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

export const ReducedMotionContext = createContext(true);

/** Asks the system once, at the root, so that each animation knows before its first frame. */
export function useSystemReducedMotion(): boolean {
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => subscription.remove();
  }, []);
  return reduced;
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
