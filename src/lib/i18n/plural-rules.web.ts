// Browsers have Intl.PluralRules, so they need no polyfill.
export {};
