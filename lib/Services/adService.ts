import type {Ports} from '../../types/ports';
import {mayShowInterstitial} from '../Rules/adRules';
import type {SettingsService} from './settingsService';
import type {StateService} from './stateService';

// How long a layer waits for an ad that has been told to give up.
const GIVE_UP_WAIT_MS = 5000;

export interface AdService {
  offerInterstitial(): Promise<void>;
  banner: Ports['ads']['banner'];
}

export function createAdService(
  {ads, clock, host}: Ports,
  state: StateService,
  settings: SettingsService,
): AdService {
  async function show(): Promise<void> {
    const request = new AbortController();
    const release = (): void => state.setState({adInFlight: false});
    let stopWaiting: (() => void) | undefined;
    state.setState({adInFlight: true});
    const stopWatching = state.subscribe(({layers}) => {
      if (layers.length > 0 && !request.signal.aborted) {
        request.abort();
        stopWaiting = host.after(GIVE_UP_WAIT_MS, release);
      }
    });
    try {
      if ((await ads.showInterstitial(request.signal)) === 'shown') {
        settings.change({lastInterstitialAt: state.readClock().stamp});
      }
    } catch (error) {
      host.logError('The full-screen ad failed', error);
    } finally {
      stopWatching();
      stopWaiting?.();
      release();
    }
  }

  return {
    banner: screen => ads.banner(screen),
    async offerInterstitial() {
      const {layers, adInFlight, records} = state.getState();
      const isUndisturbed =
        layers.length === 0 &&
        !adInFlight &&
        records.settings.onboarded &&
        host.isForeground();
      if (isUndisturbed && mayShowInterstitial(records.settings, clock.now())) {
        await show();
      }
    },
  };
}
