export default {
  calendar: {
    cancelledEvent: "Geannuleerd: {{title}}",
  },
  validation: {
    reasonOnlyForWithdrawal: "Een reden kan alleen bij intrekken worden opgegeven.",
  },
  errors: {
    own_posting: "Je kunt niet op je eigen vacature reageren.",
    already_responded: "Je hebt al op deze vacature gereageerd.",
    response_blocked:
      "Je kunt niet reageren, omdat het contact met deze opdrachtgever is geblokkeerd.",
    terms_changed:
      "De opdrachtgever heeft deze dienst net gewijzigd. Bekijk eerst de nieuwe voorwaarden.",
    terms_not_confirmed: "Deze waarnemer moet de gewijzigde voorwaarden nog bevestigen.",
    locum_booked_elsewhere: "Deze waarnemer is op dat moment al geboekt voor een andere dienst.",
    locum_unavailable: "Deze waarnemer is niet meer beschikbaar op Aflos.",
    shift_ended: "Deze dienst is voorbij, dus de boeking kan niet meer worden gewijzigd.",
    move_of_other_party: "Alleen de andere partij kan dit doen.",
    response_not_accepted: "Deze waarnemer is niet geboekt, dus er valt niets te annuleren.",
    response_already_viewed: "Deze reactie is al bekeken.",
    response_already_accepted: "Deze reactie is al geaccepteerd.",
    response_already_declined: "Deze reactie is al afgewezen.",
    response_already_withdrawn: "Deze reactie is ingetrokken.",
  },
};
