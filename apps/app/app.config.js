// Google returns to an iPhone app through a URL scheme: the iOS client's id, reversed.
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

module.exports = ({ config }) => {
  if (!iosClientId) return config;
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  const google = ['@react-native-google-signin/google-signin', { iosUrlScheme }];
  return { ...config, plugins: [...config.plugins, google] };
};
