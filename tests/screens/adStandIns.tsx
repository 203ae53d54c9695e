import {Text} from 'react-native';
import type {AdSlot} from '../../types/ports';

export const showingAds = () => ({
  banner: (name: string) => <Text testID="banner">{name}</Text>,
  showInterstitial: jest.fn<ReturnType<AdSlot['showInterstitial']>, []>(
    async () => 'shown',
  ),
});

/** As a vendor would be with no network. */
export const failingAds: AdSlot = {
  banner() {
    throw new Error('No network');
  },
  showInterstitial: () => Promise.reject(new Error('No network')),
};
