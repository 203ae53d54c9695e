import type {Cue, Ports} from '../../types/ports';
import {toggleCheck, type Achievement} from '../Rules/checkRules';
import type {AdService} from './adService';
import type {NavigationService} from './navigationService';
import type {StateService} from './stateService';

export const CELEBRATION_MS = 2400;

export interface CheckService {
  toggle(itemId: string): void;
}

export function createCheckService(
  {feedback, host}: Ports,
  state: StateService,
  navigation: NavigationService,
  ads: AdService,
): CheckService {
  const celebrated = new Set<string>();
  let cancelEnding: (() => void) | undefined;

  function give(cue: Cue): void {
    const {sound, vibration} = state.getState().records.settings;
    if (sound) {
      feedback.play(cue);
    }
    if (vibration) {
      feedback.vibrate(cue);
    }
  }

  function celebrate(achievements: readonly Achievement[]): void {
    achievements.forEach(({id}) => celebrated.add(id));
    state.setState({celebration: achievements[0].kind});
    cancelEnding?.();
    cancelEnding = host.after(CELEBRATION_MS, () => {
      state.setState({celebration: null});
      ads.offerInterstitial();
    });
  }

  return {
    toggle(itemId) {
      navigation.catchUp();
      const {records, checked, achievements} = toggleCheck(
        state.getState().records,
        itemId,
        state.readClock(),
      );
      state.setState({records});
      if (!checked) {
        return;
      }
      const fresh = achievements.filter(({id}) => !celebrated.has(id));
      if (fresh.length > 0) {
        celebrate(fresh);
      }
      give(fresh.length > 0 ? 'celebrate' : 'check');
    },
  };
}
