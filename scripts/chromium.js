const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const onPath = (name) =>
  process.env.PATH.split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);

module.exports.launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium') ?? onPath('chromium-browser'),
  args: ['--disable-quic'],
};
