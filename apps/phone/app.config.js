/** Claims the door links of the build's own server. Both systems allow that only over HTTPS. */
function withDoorLinks(config, serverUrl) {
  if (!serverUrl?.startsWith('https://')) return config;
  const { hostname } = new URL(serverUrl);
  const data = [{ scheme: 'https', host: hostname, path: '/app/join' }];
  const intentFilters = [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }];
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters },
  };
}

module.exports = ({ config }) => ({
  ...withDoorLinks(config, process.env.EXPO_PUBLIC_SERVER_URL),
  // The server hosts the browser build under /app. The native apps have no such prefix.
  experiments: { baseUrl: process.env.APP_BASE_URL },
});
