export default { validation: { dateUntilBeforeFrom: "Choose a date on or after the start date." } };
