import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { displayName, name } from '../../app.json';
import { version } from '../../package.json';
import { fonts } from '../../src/constants/theme';
import { filesUnder, inProject, linkedLibraries, readText } from './project';

const IMAGES = 'ios/Reelember/Images.xcassets';
const ICON_FONT = 'MaterialDesignIcons.ttf';

function plistValue(node) {
  const [[type, children]] = Object.entries(node);
  switch (type) {
    case 'dict':
      return Object.fromEntries(
        children.flatMap((child, index) =>
          child.key
            ? [[plistValue(child), plistValue(children[index + 1])]]
            : [],
        ),
      );
    case 'array':
      return children.map(plistValue);
    case 'true':
    case 'false':
      return type === 'true';
    default:
      return children[0]?.['#text'] ?? '';
  }
}

const [{ plist }] = new XMLParser({
  preserveOrder: true,
  ignoreDeclaration: true,
}).parse(readText('ios/Reelember/Info.plist'));
const info = plistValue(plist[0]);
const project = readText('ios/Reelember.xcodeproj/project.pbxproj');
const appDelegate = readText('ios/Reelember/AppDelegate.swift');
const copiedResources = project.match(/\S+(?= in Resources \*\/,)/g);

const valuesOf = setting => [
  ...new Set(project.match(new RegExp(`(?<=${setting} = "?)[^";]+`, 'g'))),
];

test('the app has no purpose string, and links no library that needs one', () => {
  const linked = linkedLibraries('ios').map(library => library.name);

  expect(
    Object.keys(info).filter(key => key.includes('UsageDescription')),
  ).toEqual([]);
  expect(linked).toContain('react-native-file-access');
  expect(linked).not.toContain('react-native-share');
});

test('the privacy manifest ships, and restricted file calls are left out', () => {
  expect(copiedResources).toContain('PrivacyInfo.xcprivacy');
  expect(readText('ios/Podfile')).toMatch(/^\$RNFANoPrivacyAPI = true$/m);
});

test('every font of the theme is listed, exists and is copied into the app', () => {
  const textFonts = Object.values(fonts).map(family => `${family}.ttf`);
  const sources = [
    ...textFonts.map(file => `assets/fonts/${file}`),
    `node_modules/@react-native-vector-icons/material-design-icons/fonts/${ICON_FONT}`,
  ];

  expect(new Set(info.UIAppFonts)).toEqual(new Set([...textFonts, ICON_FONT]));
  expect(sources.filter(path => !existsSync(inProject(path)))).toEqual([]);
  expect(copiedResources).toEqual(expect.arrayContaining(textFonts));
});

test('the launch excludes Application Support from iCloud backup', () => {
  expect(appDelegate).toMatch(
    /didFinishLaunchingWithOptions[^}]+excludeLibraryFromBackup\(\)/,
  );
  expect(appDelegate).toMatch(
    /\.applicationSupportDirectory[^}]+isExcludedFromBackup = true/,
  );
});

test("the name, id, version and root component are the app's", () => {
  expect(info.CFBundleDisplayName).toBe(displayName);
  expect(valuesOf('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.reelember']);
  expect(valuesOf('MARKETING_VERSION')).toEqual([version]);
  expect(appDelegate).toContain(`withModuleName: "${name}"`);
});

test('the app starts dark, in a scene whose delegate exists', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, delegate] = scene.UISceneDelegateClassName.split('.');

  expect(info.UIUserInterfaceStyle).toBe('Dark');
  expect(appDelegate).toContain(`class ${delegate}:`);
});

test('every picture in the asset catalogue exists', () => {
  const pictures = filesUnder(IMAGES, /set.Contents\.json$/).flatMap(path =>
    JSON.parse(readText(path)).images.map(image =>
      join(dirname(path), image.filename),
    ),
  );

  expect(pictures.sort()).toEqual(filesUnder(IMAGES, /\.png$/).sort());
});

test('the icon is 1024 pixels square with no alpha channel', () => {
  const RGB = 2;
  const png = readFileSync(inProject(IMAGES, 'AppIcon.appiconset/AppIcon.png'));

  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png[25],
  }).toEqual({ width: 1024, height: 1024, colorType: RGB });
});
