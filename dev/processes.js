const { spawn, spawnSync } = require('node:child_process');
const { createServer } = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const ROOT_DIRECTORY = path.dirname(__dirname);
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const EXPO_CLI = require.resolve('expo/bin/cli');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt';
const START_TIMEOUT_MS = 120_000;

const children = new Set();
let isStopping = false;

/** Ends every child process, and then this process with `exitCode`. */
function stopAll(exitCode) {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  if (children.size === 0) process.exit();
  children.forEach((child) => child.kill('SIGTERM'));
  setTimeout(() => children.forEach((child) => child.kill('SIGKILL')), 5000).unref();
}

function exitWithMessage(message) {
  console.error(message);
  stopAll(1);
}

/** Starts a process whose exit stops all the others. */
function startProcess(command, commandArguments, { cwd, env, stdin = 'ignore' }) {
  if (isStopping) return;
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: [stdin, 'inherit', 'inherit'],
  });
  children.add(child);
  child.on('exit', (exitCode) => {
    children.delete(child);
    stopAll(exitCode ?? 1);
    if (children.size === 0) process.exit();
  });
}

function isPortFree(port) {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

/** `portsByVariable` maps the name of each environment variable to the port that it selects. */
async function requireFreePorts(portsByVariable) {
  for (const [variable, port] of Object.entries(portsByVariable)) {
    if (await isPortFree(port)) continue;
    exitWithMessage(`Port ${port} is in use. Stop its process or set ${variable}.`);
  }
}

async function waitForResponse(url) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadline)
      exitWithMessage(`No response from ${url} in ${START_TIMEOUT_MS} ms.`);
    await sleep(250);
  }
}

/** Prepares the database, starts the API and the worker, and resolves when the API answers. */
async function startServer({ apiPort, env = {}, resetsData = false }) {
  process.on('SIGINT', () => stopAll(0));
  process.on('SIGTERM', () => stopAll(0));

  if (spawnSync(PYTHON, ['-c', 'import fastapi']).status !== 0) {
    exitWithMessage(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  }

  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, PYTHONUNBUFFERED: '1', ...env } };
  const prepareArguments = ['-m', 'dev', 'prepare', ...(resetsData ? ['--reset'] : [])];
  if (spawnSync(PYTHON, prepareArguments, { ...options, stdio: 'inherit' }).status !== 0)
    stopAll(1);

  startProcess(PYTHON, ['-m', 'dev', 'api', '--port', String(apiPort)], options);
  startProcess(PYTHON, ['-m', 'dev', 'worker'], options);
  await waitForResponse(`http://127.0.0.1:${apiPort}/health`);
}

function startExpo(project, { port, apiPort, env, stdin }) {
  startProcess(process.execPath, [EXPO_CLI, 'start', project, '--port', String(port)], {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: String(apiPort), ...env },
    stdin,
  });
}

/** Starts the browser preview and resolves when it answers. */
async function startPreview({ previewPort, apiPort }) {
  // The preview needs neither an Expo account nor the React Native DevTools download.
  const env = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  startExpo('dev', { port: previewPort, apiPort, env });
  await waitForResponse(`http://localhost:${previewPort}`);
}

/** Starts Metro for a phone. It takes over the terminal, to show its QR code and read its keys. */
function startMetro({ metroPort, apiPort }) {
  startExpo('.', { port: metroPort, apiPort, stdin: 'inherit' });
}

module.exports = { requireFreePorts, startMetro, startPreview, startServer };
