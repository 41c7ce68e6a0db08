export default {
  notice: {
    shiftName: "{{title}} in {{town}}",
    alert: {
      heading_one: "A shift fits your wishes",
      heading_other: "{{count}} shifts fit your wishes",
      sentence_one: "Respond or ask the client a question in Aflos.",
      sentence_other: "Choose a date to respond or to ask the client a question.",
      summary_one: "{{period}} · {{rate}}",
      summary_other: "{{count}} dates, from {{period}} · {{rate}}",
    },
    response_received: {
      heading: "New response",
      sentence: "{{name}} would like to take this shift.",
    },
    response_accepted: {
      heading: "You are accepted",
      sentence: "{{name}} accepted your response. The shift is yours.",
    },
    response_declined: {
      heading: "Response declined",
      sentence: "{{name}} declined your response to this shift.",
    },
    booking_withdrawn: {
      heading: "Your locum has withdrawn",
      sentence: "{{name}} will not work this shift. Nobody is booked for that position now.",
    },
    booking_released: {
      heading: "Your shift is cancelled",
      sentence: "{{name}} released you from this shift. You can read the reason in Aflos.",
    },
    locum_account_deleted: {
      heading: "Your locum has withdrawn",
      sentence:
        "The locum you accepted has deleted their account. Nobody is booked for that position now.",
    },
    client_account_deleted: {
      heading: "Your shift is cancelled",
      sentence: "The client has deleted their account, so you are released from this shift.",
    },
    terms_changed: {
      heading: "Shift changed",
      sentence: "{{name}} changed the terms of this shift.",
    },
    terms_to_confirm: {
      heading: "Shift changed, please confirm",
      sentence:
        "{{name}} changed the terms of this shift. You can be accepted once you confirm them.",
    },
    vacancy_filled: {
      heading: "Position filled",
      sentence: "{{name}} has filled this shift. You stay on as a reserve in case it reopens.",
    },
    vacancy_reopened: {
      heading: "Shift reopened",
      sentence: "{{name}} needs a locum for this shift again. Your response still stands.",
    },
    vacancy_closed: {
      heading: "Vacancy closed",
      sentence: "{{name}} is no longer looking for a locum for this shift.",
    },
    vacancy_removed: {
      heading: "Posting removed",
      sentence: "{{name}} removed the posting that you responded to.",
    },
    new_message: {
      heading: "New message from {{name}}",
      sentence: "Read it and reply in Aflos.",
    },
    open: {
      VacancyDetail: "View shift",
      PostingDetail: "View posting",
      Conversation: "Open conversation",
      firstDate: "View the first date",
    },
    footer: {
      alert: "You get this e-mail because of the wishes that you saved in Aflos.",
      alertLink: "Edit wishes",
      notice: "You get this because e-mail notifications are on in Aflos.",
      noticeLink: "Notification settings",
      alwaysMailed:
        "We always e-mail you when a booking is cancelled, even with notifications off.",
      unsubscribe: "Unsubscribe",
    },
  },
  unsubscribe: {
    title: "Turn off e-mail?",
    explanation: "You will no longer get e-mail about matching shifts, responses or messages.",
    exception: "We will still e-mail you when one of your bookings is cancelled.",
    submit: "Turn off e-mail",
    doneTitle: "E-mail is off",
    doneExplanation: "You can turn it on again at any time in your notification settings.",
    invalidTitle: "This link doesn't work",
    invalidExplanation:
      "It may be incomplete, or its account was deleted. You can also turn off e-mail in your notification settings.",
    settingsLink: "Notification settings",
  },
};
