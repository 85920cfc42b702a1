import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // Texts go into React Native's Text, which has no markup to escape.
  interpolation: { escapeValue: false },
});

// The forms check with the contract's schemas, and say what is wrong in these words.
z.config({
  customError(issue) {
    if (issue.code === 'too_big' && issue.origin === 'string')
      return i18next.t('common.tooLong', { max: issue.maximum });
    if (issue.code === 'too_small' && issue.origin === 'string') {
      return issue.minimum === 1 ? i18next.t('common.required') : i18next.t('common.tooShort', { min: issue.minimum });
    }
    if (issue.code === 'invalid_format' && issue.format === 'email') return i18next.t('common.notEmail');
    if (issue.code === 'invalid_format' && issue.format === 'url') return i18next.t('common.notLink');
    return i18next.t('common.invalid');
  },
});
