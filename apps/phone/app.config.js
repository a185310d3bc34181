/** The server hosts the browser build under /app. The native apps have no such prefix. */
module.exports = ({ config }) => ({ ...config, experiments: { baseUrl: process.env.APP_BASE_URL } });
