export default {
  notifications: {
    title: "Notifications",
    channelsTitle: "How we reach you",
    email: "E-mail",
    push: "Push notifications",
    pushDescription: {
      available: "Straight to this phone",
      denied: "Not allowed on this phone",
      unsupported: "Only in the Aflos phone app",
      unavailable: "Unavailable at the moment",
    },
    deniedHint: "Allow notifications for Aflos in your phone's settings, then turn push on here.",
    openSettings: "Open system settings",
    allOffHint: "With both off, you only see what is new when you open Aflos.",
    androidChannelName: "Shifts, responses and messages",
    topicsTitle: "What you hear about",
    topics: {
      alerts: {
        label: "Shifts that fit your wishes",
        description: "Once, as soon as they are posted",
      },
      ownResponses: {
        label: "Your responses",
        description: "A decision, or a change to the shift",
      },
      newResponses: {
        label: "New responses",
        description: "When a locum responds to your posting",
      },
      messages: {
        label: "Unread messages",
        description: "Once per conversation, without the text",
      },
      endedBookings: {
        label: "Cancelled bookings",
        description: "Always by e-mail, even when it is off",
      },
    },
  },
};
