const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const { PROJECT_DIRECTORY, runExpo } = require('./runExpo.js');

/** Exports the dev entry point for the browser, and serves it on a free loopback port. */
async function serveDevExport() {
  const devDirectory = path.join(PROJECT_DIRECTORY, 'dev');
  runExpo(['export', '--platform', 'web'], devDirectory);
  const server = http.createServer(sirv(path.join(devDirectory, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { origin: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

module.exports = { serveDevExport };
