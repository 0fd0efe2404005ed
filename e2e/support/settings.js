const path = require('node:path');

const apiPort = Number(process.env.E2E_PORT ?? 8010);
const previewPort = apiPort + 1;

module.exports = {
  apiPort,
  previewPort,
  apiUrl: `http://127.0.0.1:${apiPort}`,
  previewUrl: `http://127.0.0.1:${previewPort}`,
  /** This database is emptied whenever the servers start. */
  databaseUrl: process.env.E2E_DATABASE_URL ?? 'postgresql:///dreiwochen_e2e',
  dataDirectory: path.resolve(__dirname, '../../server/.data/e2e'),
  /** Monday, 10 March 2025. The clocks of the server and of each browser run on from here. */
  startInstant: '2025-03-10T09:00:00+01:00',
};
