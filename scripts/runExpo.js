const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');

const OFFLINE_ENVIRONMENT = {
  ...process.env,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Jest sets these, and they would turn a production bundle into a test bundle.
  JEST_WORKER_ID: undefined,
  NODE_ENV: undefined,
};

/** Runs the Node script `scriptPath` with Expo offline, and returns its standard output. */
function runOfflineScript(scriptPath, scriptArguments, workingDirectory = PROJECT_DIRECTORY) {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: workingDirectory,
    env: OFFLINE_ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runExpo(cliArguments, workingDirectory) {
  return runOfflineScript(require.resolve('expo/bin/cli'), cliArguments, workingDirectory);
}

module.exports = { PROJECT_DIRECTORY, runExpo, runOfflineScript };
