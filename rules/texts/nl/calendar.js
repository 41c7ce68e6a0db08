export default {
  calendar: {
    title: "Agendalink",
    toggle: "Toon mijn diensten in mijn agenda",
    toggleHint: "Via een persoonlijke link",
    feature: {
      bookings: {
        title: "Elke geaccepteerde dienst",
        text: "Met adres, tarief en toelichting",
      },
      cancellations: {
        title: "Ook annuleringen",
        text: "Een vervallen dienst staat als geannuleerd",
      },
      privacy: {
        title: "Altijd uit te zetten",
        text: "Of vernieuw de link wanneer je wilt",
      },
    },
    yourLink: "Je persoonlijke link",
    copy: "Link kopiëren",
    copied: "Link gekopieerd",
    subscribe: "Open in agenda-app",
    noApp: "Geen agenda-app kon de link openen. Kopieer hem.",
    instructions:
      "Voeg in Google Agenda of Outlook een agenda toe via een URL en plak de link. Iedereen die hem heeft, kan je diensten zien.",
    refreshDelay:
      "Agenda-apps tonen een wijziging soms pas na een dag. Aflos zelf is altijd actueel.",
    renew: {
      label: "Link vernieuwen",
      hint: "Als iemand anders hem in handen heeft",
      title: "De link vernieuwen?",
      message: "De huidige link werkt dan niet meer. Voeg daarna de nieuwe toe aan je agenda.",
      confirm: "Vernieuwen",
      done: "Link vernieuwd",
    },
    switchOff: {
      title: "De link uitzetten?",
      message:
        "Je agenda krijgt geen nieuwe diensten en annuleringen meer. Je boekingen blijven staan.",
      confirm: "Uitzetten",
      done: "Link uitgezet",
    },
    cancelledEvent: "Geannuleerd: {{title}}",
  },
};
