export default {
  languageName: { en: "English", nl: "Nederlands" },
  roleDescription: { locum: "I look for shifts", client: "I post shifts for a practice or post" },
  profile: {
    name: "Name",
    roles: "I use Aflos as",
    practiceName: "Practice name",
    practiceNameHint: "Locums see this on your postings.",
  },
  password: {
    label: "Password",
    new: "New password",
    hint: "At least {{min}} characters. A few words in a row work well.",
  },
  validation: {
    email: "Enter an e-mail address, such as name@practice.nl.",
    passwordTooShort: "Use at least {{min}} characters.",
    passwordTooCommon: "This password is too easy to guess. Try a few words in a row.",
    wrongPassword: "This is not your password.",
    roles: "Choose at least one role.",
    practiceName: "Enter the name of your practice or post.",
    bigNumber: "A BIG number has {{length}} digits.",
    phone: "Enter a phone number, such as 06 12345678 or +31 6 12345678.",
    homeCoordinates: "A home location needs both a latitude and a longitude.",
  },
  errors: {
    wrong_credentials: "The e-mail address or password is not right.",
    locum_role_in_use:
      "You are booked for a coming shift. Withdraw from it before you drop the locum role.",
    client_role_in_use:
      "You have open postings or coming bookings. Close the postings and release the locums before you drop the client role.",
    account_suspended: "This account has been suspended.",
    too_many_attempts_minutes_one: "Too many attempts. Try again in {{count}} minute.",
    too_many_attempts_minutes_other: "Too many attempts. Try again in {{count}} minutes.",
    too_many_attempts_hours_other: "Too many attempts. Try again in {{count}} hours.",
  },
};
