import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@nearhand/domain/duration';
import { getTextDirection, matchLanguage } from '@nearhand/domain/languages';
import type { TFunction } from 'i18next';

/** Lets a line wrap without a hyphen. */
const ZERO_WIDTH_SPACE = '\u200B';

/** Built only on the parts of Intl that Hermes implements. */
export interface Formatters {
  /** "40 m" or "1.2 km". */
  formatDistance(distanceM: number): string;
  /** "just now" or "3 min ago". */
  formatAge(ageMs: number): string;
  formatNumber(value: number): string;
  formatDate(timestamp: number): string;
  formatTime(timestamp: number): string;
  formatCountry(country: string): string;
  /** Lets a long address wrap at its punctuation. */
  formatEmail(email: string): string;
  /** Lets a long phone number wrap before its last six digits. */
  formatWrappablePhoneNumber(number: string): string;
  /** Keeps a phone number, code or coordinate pair left to right in right-to-left text. */
  formatLeftToRight(text: string): string;
}

export function createFormatters(t: TFunction, languageTag: string): Formatters {
  const language = matchLanguage([languageTag]);
  const isRightToLeft = getTextDirection(language) === 'rtl';
  // Many Arabic regions default to other digits than those of phone numbers and coordinates.
  const locale = language === 'ar' ? 'ar-u-nu-latn' : languageTag;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const formatLeftToRight = (text: string): string =>
    isRightToLeft ? `\u2066${text}\u2069` : text;

  return {
    formatDistance(distanceM) {
      const roundedM = distanceM < 100 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
      if (roundedM < 1000)
        return t('common.units.meters', { value: numberFormat.format(roundedM) });
      const distanceKm = roundedM < 100_000 ? roundedM / 1000 : Math.round(roundedM / 1000);
      return t('common.units.kilometers', { value: numberFormat.format(distanceKm) });
    },
    formatAge(ageMs) {
      if (ageMs < MINUTE_MS) return t('common.age.now');
      if (ageMs < HOUR_MS) return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < DAY_MS) return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
      return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
    },
    formatNumber: (value) => numberFormat.format(value),
    formatDate: (timestamp) => dateFormat.format(timestamp),
    formatTime: (timestamp) => timeFormat.format(timestamp),
    formatCountry: (country) => t(`countries.${country}`, { defaultValue: country }),
    formatEmail: (email) => formatLeftToRight(email.replace(/[.@+_]/g, `${ZERO_WIDTH_SPACE}$&`)),
    formatWrappablePhoneNumber: (number) =>
      formatLeftToRight(number.replace(/\B\d{6}$/, `${ZERO_WIDTH_SPACE}$&`)),
    formatLeftToRight,
  };
}

/** Minutes and seconds, as in "12:05". */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
