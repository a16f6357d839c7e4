module.exports = {
  dependencies: {
    // Its Android project does not compile, and only the iOS adapter imports it.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
