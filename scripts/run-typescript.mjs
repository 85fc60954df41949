// Usage: run-typescript.mjs ENTRY [--node-flag ...] [argument ...]
// Bundling first keeps a loader out of the process, so it also runs under --jitless.
import { spawnSync } from 'node:child_process';
import { parse } from 'node:path';
import './install-missing.mjs';

const { buildSync } = await import('esbuild');
const [entry, ...rest] = process.argv.slice(2);
const outfile = `node_modules/.cache/${parse(entry).name}.cjs`;
const isFlag = (word) => word.startsWith('--');

buildSync({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  alias: Object.fromEntries(
    ['expo-file-system', 'expo-document-picker', 'expo-sharing'].map((name) => [
      name,
      './bench/diskFileSystem.ts',
    ]),
  ),
  define: { 'process.env.NODE_ENV': '"production"' },
});

const words = [...rest.filter(isFlag), outfile, ...rest.filter((word) => !isFlag(word))];
process.exit(spawnSync(process.execPath, words, { stdio: 'inherit' }).status ?? 1);
