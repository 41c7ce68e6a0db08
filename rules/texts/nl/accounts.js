export default {
  languageName: { en: "English", nl: "Nederlands" },
  roleDescription: {
    locum: "Ik zoek diensten",
    client: "Ik plaats diensten voor een praktijk of post",
  },
  profile: {
    name: "Naam",
    roles: "Ik gebruik Aflos als",
    practiceName: "Praktijknaam",
    practiceNameHint: "Waarnemers zien dit bij je vacatures.",
  },
  password: {
    label: "Wachtwoord",
    new: "Nieuw wachtwoord",
    hint: "Minstens {{min}} tekens. Een paar woorden achter elkaar werkt goed.",
  },
  validation: {
    email: "Vul een e-mailadres in, zoals naam@praktijk.nl.",
    passwordTooShort: "Gebruik minstens {{min}} tekens.",
    passwordTooCommon:
      "Dit wachtwoord is te makkelijk te raden. Probeer een paar woorden achter elkaar.",
    wrongPassword: "Dit is niet je wachtwoord.",
    roles: "Kies minstens één rol.",
    practiceName: "Vul de naam van je praktijk of post in.",
    bigNumber: "Een BIG-nummer heeft {{length}} cijfers.",
    phone: "Vul een telefoonnummer in, zoals 06 12345678 of +31 6 12345678.",
    homeCoordinates: "Een thuislocatie heeft een breedtegraad en een lengtegraad nodig.",
  },
  errors: {
    wrong_credentials: "Het e-mailadres of wachtwoord klopt niet.",
    locum_role_in_use:
      "Je bent geboekt voor een komende dienst. Trek je eerst terug, dan kun je de rol van waarnemer uitzetten.",
    client_role_in_use:
      "Je hebt open vacatures of komende boekingen. Sluit de vacatures en zeg de waarnemers af, dan kun je de rol van opdrachtgever uitzetten.",
    account_suspended: "Dit account is geschorst.",
    too_many_attempts_minutes_one: "Te veel pogingen. Probeer het over {{count}} minuut opnieuw.",
    too_many_attempts_minutes_other:
      "Te veel pogingen. Probeer het over {{count}} minuten opnieuw.",
    too_many_attempts_hours_other: "Te veel pogingen. Probeer het over {{count}} uur opnieuw.",
  },
};
