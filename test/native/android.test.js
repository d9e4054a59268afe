import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { name } from '../../app.json';
import { version } from '../../package.json';
import { MARK_PATH } from '../../src/constants/mark';
import { colors, fonts } from '../../src/constants/theme';
import {
  filesUnder,
  inProject,
  linkedLibraries,
  readText,
  readXml,
} from './project';

const MAIN = 'android/app/src/main';
const gradle = readText('android/app/build.gradle');

const manifestOf = variant => `android/app/src/${variant}/AndroidManifest.xml`;

function permissionTags(path) {
  const { manifest } = readXml(path);
  return ['uses-permission', 'uses-permission-sdk-23'].flatMap(
    tag => manifest[tag] ?? [],
  );
}

const isRemoval = tag => tag['tools:node'] === 'remove';
const namesOf = tags => tags.map(tag => tag['android:name']);

describe('permissions', () => {
  test('a release keeps none, from the app or from a linked library', () => {
    const libraryManifests = [
      'node_modules/react-native/ReactAndroid/src/main',
      ...linkedLibraries('android').map(
        library => library.platforms.android.sourceDir,
      ),
    ].flatMap(folder =>
      filesUnder(folder, /^(?!build).*AndroidManifest\w*\.xml$/),
    );
    const release = permissionTags(manifestOf('release'));
    const removed = namesOf(release.filter(isRemoval));
    const mentioned = namesOf([
      ...release,
      ...[manifestOf('main'), ...libraryManifests].flatMap(permissionTags),
    ]);

    expect(libraryManifests).toContainEqual(
      expect.stringContaining('react-native-file-access'),
    );
    expect(
      mentioned.filter(permission => !removed.includes(permission)),
    ).toEqual([]);
    expect(removed).toContain('android.permission.INTERNET');
  });

  test('a debug build adds only what Metro needs', () => {
    expect(permissionTags(manifestOf('debug'))).toEqual([
      { 'android:name': 'android.permission.INTERNET' },
    ]);
  });
});

describe('backup', () => {
  const rules = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`)[
    'data-extraction-rules'
  ];

  test('nothing goes to the cloud', () => {
    expect(readXml(manifestOf('main')).manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    expect(rules['cloud-backup']).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
        domain => ({ domain, path: '.' }),
      ),
    });
  });

  test('the database goes along in a direct move to a new phone', () => {
    expect(rules['device-transfer']).toEqual({
      include: [{ domain: 'database', path: '.' }],
    });
  });
});

test('a release is signed from the environment, never with the debug key', () => {
  expect(gradle).toMatch(/storePassword System\.getenv/);
  expect(gradle).toMatch(/keyPassword System\.getenv/);
  expect(gradle).not.toMatch(/signingConfig.*debug/);
});

test("the id, version and root component are the app's", () => {
  expect(gradle).toContain('applicationId "app.reelember"');
  expect(gradle).toContain(`versionName "${version}"`);
  expect(readText(`${MAIN}/java/app/reelember/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${name}"`,
  );
});

test.each(Object.values(fonts))('%s is among the assets', family => {
  const [, assets] = gradle.match(/assets\.srcDir "(.+)"/);
  expect(
    existsSync(inProject('android/app', assets, 'fonts', `${family}.ttf`)),
  ).toBe(true);
});

test('every picture and rule file that is named exists', () => {
  const present = filesUnder(`${MAIN}/res`, /\./).map(
    path => basename(path).split('.')[0],
  );
  // Names that start with abc_ are AppCompat's.
  const named = filesUnder(MAIN, /\.xml$/).flatMap(
    path =>
      readText(path).match(/(?<=@(drawable|mipmap|xml)\/)(?!abc_)\w+/g) ?? [],
  );

  expect(named).toContain('ic_launcher');
  expect(present).toEqual(expect.arrayContaining(named));
});

test('the icon and launch screen show the present mark and colours', () => {
  for (const drawing of ['ic_launcher_foreground', 'launch_mark']) {
    expect(
      readXml(`${MAIN}/res/drawable/${drawing}.xml`).vector.group.path,
    ).toMatchObject({
      'android:pathData': MARK_PATH,
      'android:fillColor': colors.accent,
    });
  }
  expect(readXml(`${MAIN}/res/values/colors.xml`).resources.color).toEqual([
    { name: 'ground', '#text': colors.ground },
    { name: 'accent', '#text': colors.accent },
  ]);
});
