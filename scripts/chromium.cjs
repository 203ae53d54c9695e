const which = require('which');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const executablePath = NAMES.map(name =>
  which.sync(name, {nothrow: true}),
).find(Boolean);
if (!executablePath) {
  throw new Error(`Install Chromium: none of ${NAMES.join(', ')} is on PATH.`);
}

/** Playwright's launch options for the Chromium on PATH. */
module.exports = {executablePath, args: ['--disable-quic', '--disable-gpu']};
