export default {
  calendar: {
    title: "Calendar link",
    toggle: "Show my shifts in my calendar",
    toggleHint: "Through a private link",
    feature: {
      bookings: {
        title: "Every accepted shift",
        text: "With its address, rate and explanation",
      },
      cancellations: {
        title: "Cancellations too",
        text: "A shift that is called off shows as cancelled",
      },
      privacy: {
        title: "Yours to switch off",
        text: "Or renew the link at any time",
      },
    },
    yourLink: "Your private link",
    copy: "Copy link",
    copied: "Link copied",
    subscribe: "Open in calendar app",
    noApp: "No calendar app opened the link. Copy it instead.",
    instructions:
      "In Google Calendar or Outlook, add a calendar from a URL and paste the link. Anyone who has it can see your shifts.",
    refreshDelay:
      "Calendar apps can take up to a day to show a change. Aflos itself is always up to date.",
    renew: {
      label: "Renew link",
      hint: "If someone else has got hold of it",
      title: "Renew the link?",
      message: "The current link stops working. Add the new one to your calendar afterwards.",
      confirm: "Renew",
      done: "Link renewed",
    },
    switchOff: {
      title: "Switch the link off?",
      message:
        "Your calendar stops getting new shifts and cancellations. Your bookings stay as they are.",
      confirm: "Switch off",
      done: "Link switched off",
    },
    cancelledEvent: "Cancelled: {{title}}",
  },
};
