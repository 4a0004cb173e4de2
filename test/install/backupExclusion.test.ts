import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync } from 'expo/config-plugins';

import withPackBackupExclusion from '../../plugins/withPackBackupExclusion';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'florula-plugin-'));
const mainDirectory = path.join(projectRoot, 'android/app/src/main');
const readOutput = (fileName) => readFileSync(path.join(mainDirectory, fileName), 'utf8');

beforeAll(async () => {
  mkdirSync(mainDirectory, { recursive: true });
  writeFileSync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
    '<manifest><application android:name=".MainApplication" /></manifest>',
  );
  const config = withPackBackupExclusion({
    name: 'Florula',
    slug: 'florula',
    _internal: { projectRoot },
  });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

it.each([
  ['fullBackupContent', 'backup_rules'],
  ['dataExtractionRules', 'data_extraction_rules'],
])('points android:%s to rules that exclude only the pack', (attribute, resourceName) => {
  const rules = readOutput(`res/xml/${resourceName}.xml`).match(/<(ex|in)clude.*?>/g);

  expect(readOutput('AndroidManifest.xml')).toContain(`${attribute}="@xml/${resourceName}"`);
  expect(new Set(rules)).toEqual(new Set(['<exclude domain="file" path="pack/" />']));
});
