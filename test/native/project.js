import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const inProject = (...path) => resolve(__dirname, '../..', ...path);

export const readText = path => readFileSync(inProject(path), 'utf8');

export const filesUnder = (folder, pattern) =>
  readdirSync(inProject(folder), { recursive: true })
    .filter(path => pattern.test(path))
    .map(path => inProject(folder, path));

export const readXml = path =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: tag => /^(uses-permission|include$|exclude$)/.test(tag),
  }).parse(readText(path));

export function linkedLibraries(platform) {
  const config = execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config', '--platform', platform],
    { cwd: inProject() },
  );
  return Object.values(JSON.parse(config).dependencies).filter(
    library => library.platforms[platform],
  );
}
