const { withPlugins } = require('expo/config-plugins');

/** iOS uses Apple Maps, which needs no key. Without a key, Android draws routes as outlines. */
module.exports = function withMaps(config) {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const extra = { ...config.extra, hasGoogleMapsApiKey: Boolean(androidGoogleMapsApiKey) };
  return withPlugins({ ...config, extra }, [['react-native-maps', { androidGoogleMapsApiKey }]]);
};
