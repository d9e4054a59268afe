import { ESLint } from 'eslint';
import { inProject } from './project';

const APP_FILES = [
  'index.js',
  'App.tsx',
  'src/domain/sample.ts',
  'src/screens/SampleScreen.tsx',
  'src/services/phone/sample.ts',
];

const eslint = new ESLint({ cwd: inProject() });

async function errorsIn(code, filePath) {
  const [{ messages }] = await eslint.lintText(
    `export const value = ${code};\n`,
    { filePath },
  );
  return messages
    .filter(({ severity }) => severity === 2)
    .map(({ message }) => message);
}

// The first run loads TypeScript and every plugin.
jest.setTimeout(60_000);

test.each([
  ["fetch('/titles')", 'no network calls'],
  ['new XMLHttpRequest()', 'no network calls'],
  ["new WebSocket('/titles')", 'no network calls'],
  ["new EventSource('/titles')", 'no network calls'],
  ["globalThis.fetch('/titles')", 'globalThis'],
  ["navigator.sendBeacon('/titles')", 'navigator'],
  ['crypto.randomUUID()', 'Hermes lacks'],
  ['new TextDecoder()', 'Hermes lacks'],
  ['structuredClone({})', 'Hermes lacks'],
  ["Buffer.from('')", 'Hermes lacks'],
  ['[2, 1].toSorted()', 'Hermes lacks'],
  ['Object.groupBy([], String)', 'Hermes lacks'],
  ["'a'.localeCompare('b')", 'slow on Hermes'],
])('lint refuses %s anywhere in the app', async (code, reason) => {
  for (const file of APP_FILES) {
    expect(await errorsIn(code, file)).toContainEqual(
      expect.stringContaining(reason),
    );
  }
});

test('lint accepts what Hermes has', async () => {
  expect(
    await errorsIn(
      "new TextEncoder().encode('é'.normalize('NFD'))",
      'src/utils/sample.ts',
    ),
  ).toEqual([]);
});
