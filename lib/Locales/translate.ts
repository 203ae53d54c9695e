import {createInstance, type TFunction} from 'i18next';
import type {DeviceLocale} from '../../types/ports';
import type {Language, Settings} from '../../types/records';
import {en} from './en';
import {ko} from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const i18n = createInstance();
i18n.init({
  resources: {en: {translation: en}, ko: {translation: ko}},
  lng: 'en',
  initAsync: false,
  // Text is drawn as text, never as markup.
  interpolation: {escapeValue: false},
});

export const TRANSLATORS: Record<Language, TFunction> = {
  en: i18n.getFixedT('en'),
  ko: i18n.getFixedT('ko'),
};

export function languageOf(
  {language}: Settings,
  device: DeviceLocale,
): Language {
  return language === 'system' ? device.language : language;
}
