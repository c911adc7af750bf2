const { chromium } = require('playwright-core');
const which = require('which');

/** Launches the browser at CHROMIUM_PATH, or else the `chromium` on PATH. */
function launchChromium(args = []) {
  return chromium.launch({
    args,
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
}

module.exports = { launchChromium };
