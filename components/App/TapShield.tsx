import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 300;

interface TapShieldProps {
  /** Changes whenever a layer opens or closes. */
  scene: string;
}

/** Keeps the second half of a double tap off whatever has just appeared under the finger. */
export function TapShield({scene}: TapShieldProps): ReactNode {
  const [settledScene, setSettledScene] = useState(scene);
  useEffect(() => {
    const timer = setTimeout(() => setSettledScene(scene), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [scene]);
  return (
    settledScene !== scene && (
      <View
        testID="tap-shield"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
