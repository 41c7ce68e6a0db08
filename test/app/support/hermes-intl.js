// Reduces Node's Intl to what Hermes has, so that a missing polyfill fails the app tests.
const HERMES_INTL_MEMBERS = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
}

Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locales, { timeZoneName, ...options } = {}) {
    super(locales, options);
  }
};
