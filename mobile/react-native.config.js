module.exports = {
  dependencies: {
    // On Android this library links Google Maps, which crashes without a Google API key.
    'react-native-maps': { platforms: { android: null } },
  },
};
