const tests = require('../../playwright.config');

module.exports = { ...tests, testDir: '.', use: { ...tests.use, deviceScaleFactor: 1.5 } };
