const { requireHttpsUrl } = require('./lib/adapters/device/requireHttpsUrl');

/** Passes app.json through, and stops a release build that has no usable API address. */
module.exports = ({ config }) => {
  // Expo sets this value while it bundles for a release, locally and on EAS.
  if (process.env.NODE_ENV === 'production') requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL);
  return config;
};
