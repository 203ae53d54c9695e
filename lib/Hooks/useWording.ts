import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import type {Language} from '../../types/records';
import {dateWording, type DateWording} from '../Locales/dateWording';
import {languageOf, TRANSLATORS} from '../Locales/translate';
import {usePlannerState} from './usePlanner';

export interface Wording {
  t: TFunction;
  dates: DateWording;
  language: Language;
  uses24Hours: boolean;
}

export function useWording(): Wording {
  const language = usePlannerState(({records, device}) =>
    languageOf(records.settings, device),
  );
  const uses24Hours = usePlannerState(({device}) => device.uses24Hours);
  return useMemo(
    () => ({
      t: TRANSLATORS[language],
      dates: dateWording(language, uses24Hours),
      language,
      uses24Hours,
    }),
    [language, uses24Hours],
  );
}
