// Reduces Node's Intl to what Hermes has, so that every app test runs on the phone's polyfills.
const HERMES_INTL_MEMBERS = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
}

Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locales, { timeZoneName, ...options } = {}) {
    super(locales, options);
  }
};
