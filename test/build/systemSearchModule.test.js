import fs from 'node:fs';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { PROJECT_DIRECTORY, runOfflineScript } from '../../scripts/runExpo.js';
import { buildIndexEntry } from '../../src/lib/systemSearch/entries.js';

const readSource = (relativePath) =>
  fs.readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
const readSwiftSource = (className) => readSource(`modules/system-search/ios/${className}.swift`);
const collectMatches = (text, pattern) =>
  new Set([...text.matchAll(pattern)].map(([, name]) => name));

registerDynamicLanguage({ swift });

test('autolinking lists the module and its subscriber', () => {
  const output = runOfflineScript(require.resolve('expo/bin/autolinking'), [
    'resolve',
    '--platform',
    'apple',
    '--json',
  ]);
  expect(
    JSON.parse(output).modules.find(({ packageName }) => packageName === 'system-search'),
  ).toMatchObject({
    modules: [{ class: 'SystemSearchModule' }],
    appDelegateSubscribers: ['SystemSearchAppDelegateSubscriber'],
  });
});

test.each(['SystemSearchModule', 'SystemSearchAppDelegateSubscriber'])(
  '%s.swift parses',
  (className) => {
    const errorNodes = parse('swift', readSwiftSource(className))
      .root()
      .findAll({ rule: { kind: 'ERROR' } });
    expect(errorNodes.map((node) => node.text())).toEqual([]);
  },
);

test('the Swift record has the fields of an index entry', () => {
  expect(collectMatches(readSwiftSource('SystemSearchModule'), /@Field var (\w+)/g)).toEqual(
    new Set(Object.keys(buildIndexEntry('C_maj', 'flat'))),
  );
});

test('the Swift module defines the functions that the adapter calls', () => {
  expect(collectMatches(readSwiftSource('SystemSearchModule'), /AsyncFunction\("(\w+)"/g)).toEqual(
    collectMatches(readSource('src/platform/spotlight.js'), /nativeModule\.(?!addListener)(\w+)/g),
  );
});
