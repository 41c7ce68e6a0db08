export default {
  notice: {
    shiftName: "{{title}} in {{town}}",
    alert: {
      heading_one: "Een dienst past bij je wensen",
      heading_other: "{{count}} diensten passen bij je wensen",
      sentence_one: "Reageer of stel de opdrachtgever een vraag in Aflos.",
      sentence_other: "Kies een datum om te reageren of de opdrachtgever een vraag te stellen.",
      summary_one: "{{period}} · {{rate}}",
      summary_other: "{{count}} datums, vanaf {{period}} · {{rate}}",
    },
    response_received: {
      heading: "Nieuwe reactie",
      sentence: "{{name}} wil deze dienst graag waarnemen.",
    },
    response_accepted: {
      heading: "Je bent geaccepteerd",
      sentence: "{{name}} heeft je reactie geaccepteerd. De dienst is voor jou.",
    },
    response_declined: {
      heading: "Reactie afgewezen",
      sentence: "{{name}} heeft je reactie op deze dienst afgewezen.",
    },
    booking_withdrawn: {
      heading: "Je waarnemer trekt zich terug",
      sentence: "{{name}} doet deze dienst niet. Voor die plek is nu niemand geboekt.",
    },
    booking_released: {
      heading: "Je dienst is geannuleerd",
      sentence: "{{name}} heeft je voor deze dienst afgezegd. De reden lees je in Aflos.",
    },
    locum_account_deleted: {
      heading: "Je waarnemer trekt zich terug",
      sentence:
        "De waarnemer die je had geaccepteerd, heeft het account verwijderd. Voor die plek is nu niemand geboekt.",
    },
    client_account_deleted: {
      heading: "Je dienst is geannuleerd",
      sentence: "De opdrachtgever heeft het account verwijderd. Je boeking is daarmee vervallen.",
    },
    terms_changed: {
      heading: "Dienst gewijzigd",
      sentence: "{{name}} heeft de voorwaarden van deze dienst gewijzigd.",
    },
    terms_to_confirm: {
      heading: "Dienst gewijzigd, graag bevestigen",
      sentence:
        "{{name}} heeft de voorwaarden van deze dienst gewijzigd. Je kunt worden geaccepteerd zodra je ze bevestigt.",
    },
    vacancy_filled: {
      heading: "Plek vervuld",
      sentence:
        "{{name}} heeft deze dienst ingevuld. Je blijft reserve voor als er een plek vrijkomt.",
    },
    vacancy_reopened: {
      heading: "Dienst weer open",
      sentence: "{{name}} zoekt opnieuw een waarnemer voor deze dienst. Je reactie staat nog.",
    },
    vacancy_closed: {
      heading: "Vacature gesloten",
      sentence: "{{name}} zoekt geen waarnemer meer voor deze dienst.",
    },
    vacancy_removed: {
      heading: "Vacature verwijderd",
      sentence: "{{name}} heeft de vacature verwijderd waarop je had gereageerd.",
    },
    new_message: {
      heading: "Nieuw bericht van {{name}}",
      sentence: "Lees en beantwoord het in Aflos.",
    },
    open: {
      VacancyDetail: "Bekijk dienst",
      PostingDetail: "Bekijk vacature",
      Conversation: "Open gesprek",
      firstDate: "Bekijk de eerste datum",
    },
    footer: {
      alert: "Je krijgt deze e-mail vanwege de wensen die je in Aflos hebt opgeslagen.",
      alertLink: "Wensen aanpassen",
      notice: "Je krijgt dit omdat e-mailmeldingen in Aflos aanstaan.",
      noticeLink: "Meldingen instellen",
      alwaysMailed: "We mailen je altijd als een boeking vervalt, ook als meldingen uitstaan.",
      unsubscribe: "Afmelden",
    },
  },
  unsubscribe: {
    title: "E-mail uitzetten?",
    explanation: "Je krijgt dan geen e-mail meer over passende diensten, reacties of berichten.",
    exception: "We mailen je nog wel als een van je boekingen vervalt.",
    submit: "E-mail uitzetten",
    doneTitle: "E-mail staat uit",
    doneExplanation: "Je kunt e-mail altijd weer aanzetten bij je meldingen.",
    invalidTitle: "Deze link werkt niet",
    invalidExplanation:
      "Misschien is de link onvolledig of is het account verwijderd. Je kunt e-mail ook uitzetten bij je meldingen.",
    settingsLink: "Meldingen instellen",
  },
};
