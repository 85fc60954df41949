// Node and Chromium have these features, so without a check only a phone would fail on one.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import {
  createCompilerHost,
  createProgram,
  getParsedCommandLineOfConfigFile,
  sys,
} from 'typescript';
import { dependencies } from '../../package.json';

const root = join(__dirname, '../..');

test('the compiler refuses what Hermes lacks, and no more', () => {
  const lacking = [
    'Object.groupBy([1], String);',
    'Map.groupBy([1], String);',
    'new Map().values().map(String);',
    'Iterator.from([1]);',
    'Array.fromAsync([1]);',
    '/a/v;',
  ];
  const lines = [...lacking, '[1].findLast(Boolean);', '[1].toReversed();', '/a/u;'];
  const { options } = getParsedCommandLineOfConfigFile(join(root, 'tsconfig.json'), {}, sys);
  const host = createCompilerHost(options);
  host.readFile = (path) => (path === 'sample.ts' ? lines.join('\n') : sys.readFile(path));
  const program = createProgram(['sample.ts'], options, host);
  const sample = program.getSourceFile('sample.ts');
  const refused = program
    .getSemanticDiagnostics(sample)
    .map(({ start }) => lines[sample.getLineAndCharacterOfPosition(start).line]);
  expect(refused).toEqual(lacking);
});

test('lint refuses the rest', () => {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', 'rules/sample.ts'],
    { cwd: root, encoding: 'utf8', input: "[1].toSorted(); crypto.randomUUID(); new Worker('a');" },
  );
  expect(stdout.match(/\w+(?='.*Hermes lacks it)/g)).toEqual(['toSorted', 'crypto', 'Worker']);
});

// The `v` flag needs no search: `npm run build:phone` compiles every pattern for Hermes.
const LACKING =
  /\.toSorted\(|(Object|Map)\.groupBy|\.fromAsync\(|\bIterator\.from|\.(keys|values|entries)\(\)\.(?!next)\w+\(/g;

const notMadeForPhones = Object.keys(dependencies).filter(
  (name) => !/expo|react|gorhom/.test(name),
);

test.each([...notMadeForPhones, 'react-native-keyboard-controller'])(
  '%s uses none of it',
  (name) => {
    const { outputFiles } = buildSync({
      stdin: { contents: `module.exports = require('${name}');`, resolveDir: root },
      bundle: true,
      write: false,
      logLevel: 'error',
      loader: { '.js': 'jsx' },
      external: Object.keys(dependencies).filter((other) => other !== name),
    });
    expect(outputFiles[0].text.match(LACKING)).toBeNull();
  },
);
