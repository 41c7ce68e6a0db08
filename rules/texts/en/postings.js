export default {
  validation: {
    startInPast: "The start can't be in the past.",
    endInPast: "The end can't be in the past.",
    endNotAfterStart: "The end must be after the start.",
    shiftTooLong: "A shift lasts at most {{max}} hours.",
    skippedTime: "That time does not exist: the clocks go forward that night.",
    chooseLocation: "Choose a location from the suggestions.",
    chooseShiftType: "Choose a shift type.",
    closeWithChanges: "Close a posting or change it, but not both at once.",
    repeatDateCount: "Choose 1 to {{max}} dates.",
    repeatInPast: "On {{date}} this shift would start in the past.",
    repeatClockChange: "On {{date}} the clock change makes these times impossible.",
  },
  errors: {
    posting_changed: "This posting was changed elsewhere. Load the latest version and try again.",
    terms_locked: "A locum is booked, so the time, location and type can't change.",
    rate_locked: "A locum is booked, so the rate can only go up.",
    positions_below_filled: "There can't be fewer positions than booked locums.",
    posting_has_bookings: "A posting with a booked locum can't be deleted. Close it instead.",
    daily_posting_limit: "You can publish at most {{max}} shifts a day. Try again tomorrow.",
  },
};
