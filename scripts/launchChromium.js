const { chromium } = require('playwright-core');
const which = require('which');

/** Launches the browser at CHROMIUM_PATH, or else the `chromium` on PATH. */
function launchChromium() {
  return chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') });
}

module.exports = { launchChromium };
