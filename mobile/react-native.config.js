const { FIREBASE_PACKAGES, HAS_FIREBASE } = require("./firebase.config");

const NOT_LINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: HAS_FIREBASE
    ? {}
    : Object.fromEntries(FIREBASE_PACKAGES.map((name) => [name, NOT_LINKED])),
};
