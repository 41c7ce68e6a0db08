export default {
  validation: {
    startInPast: "Het begin mag niet in het verleden liggen.",
    endInPast: "Het einde mag niet in het verleden liggen.",
    endNotAfterStart: "Het einde moet na het begin liggen.",
    shiftTooLong: "Een dienst duurt maximaal {{max}} uur.",
    skippedTime: "Die tijd bestaat niet: de klok gaat die nacht vooruit.",
    chooseLocation: "Kies een locatie uit de suggesties.",
    chooseShiftType: "Kies een soort dienst.",
    closeWithChanges: "Sluit een vacature of wijzig hem, maar niet allebei tegelijk.",
    repeatDateCount: "Kies 1 tot en met {{max}} datums.",
    repeatInPast: "Op {{date}} zou deze dienst in het verleden beginnen.",
    repeatClockChange: "Op {{date}} kunnen deze tijden niet, omdat de klok wordt verzet.",
  },
  errors: {
    posting_changed:
      "Deze vacature is ergens anders gewijzigd. Laad de nieuwste versie en probeer het opnieuw.",
    terms_locked: "Er is een waarnemer geboekt, dus tijd, locatie en soort dienst staan vast.",
    rate_locked: "Er is een waarnemer geboekt, dus het tarief kan alleen omhoog.",
    positions_below_filled: "Er kunnen niet minder plekken zijn dan geboekte waarnemers.",
    posting_has_bookings:
      "Een vacature met een geboekte waarnemer kun je niet verwijderen. Sluiten kan wel.",
    daily_posting_limit:
      "Je kunt maximaal {{max}} diensten per dag plaatsen. Probeer het morgen opnieuw.",
  },
};
