export interface CountryOption {
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  name: string;
}

/** Abbreviations that people type instead of the ISO code. */
const COMMON_ABBREVIATIONS: Record<string, string> = { AE: 'UAE', GB: 'UK', US: 'USA' };

/** Keeps only the letters, in upper case and without accents. */
function toSearchKey(text: string): string {
  return text.normalize('NFKD').replace(/\P{L}/gu, '').toUpperCase();
}

/** A matching code comes first, then names that start with `query`, then names that contain it. */
export function searchCountries(options: CountryOption[], query: string): CountryOption[] {
  const queryKey = toSearchKey(query);
  const codeMatches = options.filter(
    ({ country }) => queryKey === country || queryKey === COMMON_ABBREVIATIONS[country],
  );
  const nameMatches = options.filter(({ name }) => toSearchKey(name).includes(queryKey));
  const prefixMatches = nameMatches.filter(({ name }) => toSearchKey(name).startsWith(queryKey));
  return [...new Set([...codeMatches, ...prefixMatches, ...nameMatches])];
}
