export default {
  notifications: {
    title: "Meldingen",
    channelsTitle: "Zo bereiken we je",
    email: "E-mail",
    push: "Pushmeldingen",
    pushDescription: {
      available: "Direct op deze telefoon",
      denied: "Niet toegestaan op deze telefoon",
      unsupported: "Alleen in de Aflos-app op je telefoon",
      unavailable: "Op dit moment niet beschikbaar",
    },
    deniedHint:
      "Sta meldingen van Aflos toe in de instellingen van je telefoon en zet push daarna hier aan.",
    openSettings: "Systeeminstellingen openen",
    allOffHint: "Nu beide uitstaan, zie je pas wat er nieuw is als je Aflos opent.",
    androidChannelName: "Diensten, reacties en berichten",
    topicsTitle: "Hierover krijg je bericht",
    topics: {
      alerts: {
        label: "Diensten die bij je wensen passen",
        description: "Eén keer, zodra ze zijn geplaatst",
      },
      ownResponses: {
        label: "Je reacties",
        description: "Een besluit, of een wijziging van de dienst",
      },
      newResponses: {
        label: "Nieuwe reacties",
        description: "Als een waarnemer op je vacature reageert",
      },
      messages: {
        label: "Ongelezen berichten",
        description: "Eén keer per gesprek, zonder de tekst",
      },
      endedBookings: {
        label: "Vervallen boekingen",
        description: "Altijd per e-mail, ook als die uitstaat",
      },
    },
  },
};
