export default {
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
    account_suspended: "This account has been suspended.",
    too_many_attempts_minutes_one: "Too many attempts. Try again in {{count}} minute.",
    too_many_attempts_minutes_other: "Too many attempts. Try again in {{count}} minutes.",
    too_many_attempts_hours_other: "Too many attempts. Try again in {{count}} hours.",
  },
};
