import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from '../../scripts/runExpo.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTE_COUNT = 4_500_000;

// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const readOutputFile = (relativePath) => fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));

beforeAll(() => {
  runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    ...BYTECODE_FLAGS,
  ]);
}, 900_000);

describe.each([
  ['ios', 'react-native-android-widget'],
  ['android', 'expo-widgets'],
])('the %s production bundle', (platform, otherWidgetPackage) => {
  const readMetadata = () => JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform];
  const listSources = () => JSON.parse(readOutputFile(`${readMetadata().bundle}.map`)).sources;

  test('is under 4.5 MB', () => {
    expect(readOutputFile(readMetadata().bundle).length).toBeLessThan(MAX_BUNDLE_BYTE_COUNT);
  });

  test('holds src/ and nothing from dev/ or test/', () => {
    const directories = listSources().flatMap(
      (source) => /^\/?(src|dev|test)\//.exec(source)?.[1] ?? [],
    );
    expect(new Set(directories)).toEqual(new Set(['src']));
  });

  test(`leaves out ${otherWidgetPackage}`, () => {
    expect(listSources().filter((source) => source.includes(`/${otherWidgetPackage}/`))).toEqual(
      [],
    );
  });

  test('ships only the two text fonts and the icon font', () => {
    expect(readMetadata().assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(3);
  });
});
