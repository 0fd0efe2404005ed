const { requireFreePorts, startMetro, startPreview, startServer } = require('./processes');

const apiPort = Number(process.env.API_PORT ?? 8000);
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const previewPort = Number(process.env.PREVIEW_PORT ?? 8082);

async function startDevelopment() {
  await requireFreePorts({ API_PORT: apiPort, METRO_PORT: metroPort, PREVIEW_PORT: previewPort });
  await startServer({ apiPort, resetsData: process.argv.includes('--reset') });
  await startPreview({ previewPort, apiPort });
  console.log(`
Browser preview  http://localhost:${previewPort}
Metro (phone)    http://localhost:${metroPort}
API              http://localhost:${apiPort}
Operator console http://localhost:${apiPort}/admin

Sign-in codes appear in this terminal. Ctrl-C stops everything.
`);
  startMetro({ metroPort, apiPort });
}

void startDevelopment();
