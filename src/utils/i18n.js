import { I18n } from 'i18n-js';
import { create } from 'zustand';

import { deviceLanguages } from './deviceLanguages.js';
import { bn } from './locales/bn/index.js';
import { en } from './locales/en/index.js';

/** The interface languages, each in its own name. */
export const LANGUAGES = { en: 'English', bn: 'বাংলা' };

// Given to the constructor, the strings would be copied one by one before the first screen.
const i18n = Object.assign(new I18n({}, { defaultLocale: 'en' }), { translations: { en, bn } });

export const deviceLanguage = () => deviceLanguages().find((code) => LANGUAGES[code]) ?? 'en';

export const useLanguage = create(deviceLanguage);

export const showLanguage = (language) => useLanguage.setState(language, true);

/** For screens that load on demand and bring their own `{ en, bn }` strings. */
export const addStrings = (strings) => i18n.store(strings);

/** A number, or text such as a time, in the digits of the interface language. */
export const digits = (value) =>
  useLanguage.getState() === 'bn' ? String(value).replace(/\d/g, (digit) => '০১২৩৪৫৬৭৮৯'[digit]) : String(value);

// One pass, so that a placeholder inside a learner's own text stays text.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (__, name) =>
    typeof values[name] === 'number' ? digits(values[name]) : values[name],
  );

const fixedTexts = Object.fromEntries(Object.keys(LANGUAGES).map((language) => [language, {}]));

export function t(key, values) {
  const locale = useLanguage.getState();
  return values ? i18n.t(key, { ...values, locale }) : (fixedTexts[locale][key] ??= i18n.t(key, { locale }));
}

/** `t`, for a component that must be drawn again when the language changes. */
export function useT() {
  useLanguage();
  return t;
}

/** What to tell the user about a failure from a service. */
export const errorText = (error) => t(`errors.${error.code}`, { defaults: [{ scope: 'errors.unknown' }] });

/** The first of `problems` (see rules/problems.js) that is about `field`, in words. */
export function problemText(problems, field) {
  const problem = problems.find((each) => each.field === field);
  if (!problem) return undefined;
  const { code, min, max } = problem;
  return t(`problems.${code === 'length' && !min ? 'too_long' : code}`, { min, max });
}

/** A span of time as minutes and seconds, such as 29:05. */
export function countdownText(milliseconds) {
  const seconds = Math.ceil(milliseconds / 1000);
  return digits(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`);
}
