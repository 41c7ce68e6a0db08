export default {
  calendar: {
    cancelledEvent: "Cancelled: {{title}}",
  },
  validation: {
    reasonOnlyForWithdrawal: "A reason can only be given when withdrawing.",
  },
  errors: {
    own_posting: "You can't respond to your own posting.",
    already_responded: "You have already responded to this vacancy.",
    response_blocked: "You can't respond, because contact with this client is blocked.",
    terms_changed: "The client has just changed this shift. Check the new terms first.",
    terms_not_confirmed: "This locum has yet to confirm the changed terms.",
    locum_booked_elsewhere: "This locum is already booked for another shift at that time.",
    locum_unavailable: "This locum is no longer available on Aflos.",
    shift_ended: "This shift has ended, so its booking can't be changed.",
    move_of_other_party: "Only the other party can do this.",
    response_not_accepted: "This locum is not booked, so there is nothing to release.",
    response_already_viewed: "This response has already been viewed.",
    response_already_accepted: "This response has already been accepted.",
    response_already_declined: "This response has already been declined.",
    response_already_withdrawn: "This response has been withdrawn.",
  },
};
