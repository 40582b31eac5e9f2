import fs from 'node:fs';

import appConfig from './app.json';

const xcodeProject = fs.readFileSync('ios/Teeyori.xcodeproj/project.pbxproj', 'utf8');
const fontNames = fs.readdirSync('src/assets/fonts').filter((name) => name.endsWith('.ttf'));

test('the release API URL is an HTTPS origin', () => {
  expect(appConfig.apiUrl).toMatch(/^https:\/\/[^/]+$/);
});

test('the Xcode project has the version of app.json', () => {
  const versions = xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g);

  expect(new Set(versions)).toEqual(new Set([appConfig.version]));
});

test.each(fontNames)('the iOS project links %s', (fontName) => {
  expect(xcodeProject).toContain(`${fontName} in Resources`);
  expect(fs.readFileSync('ios/Teeyori/Info.plist', 'utf8')).toContain(fontName);
});

test.each(fontNames)('the Android project has a current copy of %s', (fontName) => {
  const copy = fs.readFileSync(`android/app/src/main/assets/fonts/${fontName}`);

  expect(copy.equals(fs.readFileSync(`src/assets/fonts/${fontName}`))).toBe(true);
});
