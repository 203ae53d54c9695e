import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {usePlanner} from '../../lib/Hooks/usePlanner';
import type {AdScreen} from '../../types/ports';

interface AdBannerProps {
  screen: AdScreen;
}

function Slot({screen}: AdBannerProps): ReactNode {
  return usePlanner().ads.banner(screen);
}

/** A banner that fails leaves no space and no message. */
export function AdBanner({screen}: AdBannerProps): ReactNode {
  return (
    <ErrorBoundary key={screen} fallback={null}>
      <Slot screen={screen} />
    </ErrorBoundary>
  );
}
