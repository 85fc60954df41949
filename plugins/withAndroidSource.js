const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes a file under android/app/src. */
module.exports = (config, path, text) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, text);
      return mod;
    },
  ]);
