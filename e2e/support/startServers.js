const settings = require('./settings');
const { requireFreePorts, startPreview, startServer } = require('../../dev/processes');

async function startServers() {
  await requireFreePorts({ E2E_PORT: settings.apiPort });
  await requireFreePorts({ E2E_PORT: settings.previewPort });
  await startServer({
    apiPort: settings.apiPort,
    resetsData: true,
    env: {
      DATABASE_URL: settings.databaseUrl,
      DEV_DATA_DIRECTORY: settings.dataDirectory,
      DEV_NOW: settings.startInstant,
    },
  });
  await startPreview(settings);
}

void startServers();
