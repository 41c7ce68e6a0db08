export default { validation: { dateUntilBeforeFrom: "Kies een datum op of na de begindatum." } };
