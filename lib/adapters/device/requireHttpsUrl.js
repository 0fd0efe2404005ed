// CommonJS, because app.config.js loads it without a bundler.

/**
 * @param {string | undefined} apiUrl
 * @returns {string}
 */
function requireHttpsUrl(apiUrl) {
  if (apiUrl && /^https:\/\/[^\s/?#][^\s?#]*$/.test(apiUrl)) return apiUrl;
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// and name a host, got ${apiUrl}`);
}

module.exports = { requireHttpsUrl };
