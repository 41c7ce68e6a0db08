export default {
  errors: {
    no_town_nearby: "You seem to be outside the Netherlands. Type a Dutch place instead.",
  },
};
