export default {
  errors: {
    no_town_nearby: "Je lijkt buiten Nederland te zijn. Typ een Nederlandse plaats.",
  },
};
