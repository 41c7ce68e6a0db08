export default {
  landingPage: {
    title: "Waarneemdiensten",
    postingTitle: "Krijg je rooster rond",
    postingText: "Plaats een dienst en bereik passende waarnemers",
    openApp: "Open Aflos",
  },
  errorPage: {
    notFound: "Pagina niet gevonden",
    checkLink: "Misschien is de link onvolledig of verouderd.",
    failed: "Dat is niet gelukt",
    home: "Naar Aflos",
  },
  pageForm: { email: "E-mailadres", showPassword: "Wachtwoord tonen", signIn: "Inloggen" },
  signUpPage: {
    title: "Account aanmaken",
    lead: "Eén account voor de app en het web.",
    submit: "Account aanmaken",
    hasAccount: "Heb je al een account?",
    codeLead:
      "We hebben een e-mail gestuurd naar {{email}}. Vul de code in om je account af te ronden.",
    confirm: "E-mailadres bevestigen",
    doneTitle: "Welkom, {{displayName}}",
    doneText: "Je account is klaar. Log in om te beginnen.",
  },
  passwordResetPage: {
    title: "Wachtwoord herstellen",
    lead: "Vul het e-mailadres van je account in, dan sturen we je een code.",
    submit: "Code versturen",
    backToSignIn: "Terug naar inloggen",
    codeLead:
      "We hebben een e-mail gestuurd naar {{email}}. Vul de code in en kies een nieuw wachtwoord.",
    confirm: "Nieuw wachtwoord opslaan",
    doneTitle: "Wachtwoord gewijzigd",
    doneText: "Je bent op al je apparaten uitgelogd. Log in met je nieuwe wachtwoord.",
  },
  codePage: {
    title: "Kijk in je e-mail",
    code: "Code",
    codeHint:
      "{{length}} cijfers, {{minutes}} minuten geldig. Geen e-mail? Kijk bij je ongewenste e-mail.",
    resend: "Nieuwe code sturen",
    resent: "We hebben een nieuwe e-mail gestuurd. Alleen de nieuwste code werkt.",
    otherAddress: "Ander e-mailadres gebruiken",
    pending: "We hebben al een e-mail gestuurd naar {{email}}.",
    enterCode: "Code invullen",
    endedTitle: "Er staat geen code open",
    endedText: "Deze stap is al afgerond, is verlopen of is in een andere browser gestart.",
    startAgain: "Opnieuw beginnen",
  },
  verificationMail: {
    codeUse:
      "De code is {{minutes}} minuten geldig. Deel hem met niemand: Aflos vraagt er nooit om.",
    footer: "Was jij dit niet? Dan kun je deze e-mail negeren; er verandert niets.",
    signUp: {
      subject: "Bevestig je e-mailadres voor Aflos",
      heading: "Bevestig je e-mailadres",
      text: "Vul deze code in op de pagina waar je je account aanmaakt.",
      noCode: {
        subject: "Je hebt al een Aflos-account",
        text: "Je wilde een account aanmaken, maar dit adres heeft er al een. Je hebt dus geen code nodig. Log in, of kies een nieuw wachtwoord als je het vergeten bent.",
        action: "Wachtwoord herstellen",
      },
    },
    passwordReset: {
      subject: "Herstel je Aflos-wachtwoord",
      heading: "Herstel je wachtwoord",
      text: "Vul deze code in op de pagina waar je erom vroeg en kies een nieuw wachtwoord.",
      noCode: {
        subject: "Dit adres heeft geen Aflos-account",
        text: "Je wilde een wachtwoord herstellen, maar er is geen account met dit adres. Probeer een ander adres dat je gebruikt, of maak een account aan.",
        action: "Account aanmaken",
      },
    },
  },
  privacyPage: {
    link: "Privacy",
    title: "Wat we bewaren, en waarom",
    lead: "Aflos bewaart wat nodig is om waarnemers en opdrachtgevers bij elkaar te brengen. Er zijn geen advertenties en we volgen je niet.",
    account: {
      title: "Je account",
      text: "Je naam, e-mailadres, rollen en taal, om je te laten inloggen en je te kunnen schrijven. Je wachtwoord bewaren we in een vorm die niet terug te lezen is. Andere gebruikers zien je naam, nooit je e-mailadres. Een aanmelding die niet wordt bevestigd, verwijderen we na een dag.",
    },
    profile: {
      title: "Je profiel",
      text: "Je praktijknaam staat bij je vacatures. Een BIG-nummer is niet verplicht en is te zien voor opdrachtgevers bij wie je reageert. Een telefoonnummer is niet verplicht en is alleen tijdens een boeking te zien voor de ander.",
    },
    home: {
      title: "Je thuislocatie en wensen",
      text: "Die bepalen welke vacatures je ziet en waarover je een melding krijgt. Opdrachtgevers zien je thuislocatie, afstand en wensen nooit. De app leest je locatie alleen als je daarom vraagt.",
    },
    activity: {
      title: "Vacatures, reacties en berichten",
      text: "Ingelogde gebruikers kunnen een vacature zien. Reacties en berichten zijn tussen de waarnemer en de opdrachtgever. Zet je een agendalink aan, dan ziet iedereen aan wie je die link geeft je geboekte diensten.",
    },
    alerts: {
      title: "Meldingen",
      text: "We houden bij welke meldingen je hebt gekregen, zodat je er geen dubbel krijgt. Voor push bewaren we een adres van je apparaat; meldingen lopen via Apple of Google. De tekst van een chatbericht staat er nooit in.",
    },
    safety: {
      title: "Veiligheid",
      text: "We bewaren wie je hebt geblokkeerd en wat je meldt; dat laatste gaat naar de beheerders van Aflos. Foute wachtwoorden en codes tellen we hoogstens een dag, zonder je IP-adres leesbaar op te slaan.",
    },
    technical: {
      title: "Cookies en crashrapporten",
      text: "Deze pagina's gebruiken cookies alleen om hun formulieren te beveiligen. De app bewaart je laatste lijsten op je apparaat tot je uitlogt. Crasht de telefoonapp, dan krijgt Firebase Crashlytics (Google) de fout, technische gegevens van het apparaat en je accountnummer.",
    },
    control: {
      title: "Je gegevens downloaden of verwijderen",
      text: "Open in de app Profiel en dan Wachtwoord en privacy. Verwijder je je account, dan zijn je profiel, wensen en apparaten meteen weg. Je berichten, reacties en gesloten vacatures blijven voor de ander staan, van ‘Verwijderde gebruiker’.",
    },
    contact: {
      title: "Vragen over je gegevens",
      text: "Mail de beheerders van Aflos: {{address}}.",
    },
  },
  validation: {
    codeFormat: "Vul de {{length}} cijfers uit de e-mail in.",
    codeWrong: "Deze code klopt niet. Gebruik die uit de nieuwste e-mail.",
    codeExpired: "Deze code is niet meer geldig. Vraag hieronder een nieuwe aan.",
    emailRefused: "We konden geen e-mail bezorgen op dit adres. Controleer het op typefouten.",
  },
  errors: {
    form_expired:
      "Dit formulier is verlopen, of je browser blokkeert cookies. Probeer het opnieuw.",
    mail_not_sent: "We konden de e-mail nu niet versturen. Probeer het zo opnieuw.",
  },
};
