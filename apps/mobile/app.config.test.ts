import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getWidgetContent, WIDGET_NAME } from './src/domain/widget/widget-content';
import { fontFamilies } from './src/theme/typography';

const NODE_MODULES = path.join(import.meta.dirname, '../../node_modules');
const ANDROID_MAIN = 'android/app/src/main';
const WIDGET_URL_SCHEME = getWidgetContent([], '2027-01-10').url.split(':')[0];

let projectDirectory;

function readOutput(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

// Prebuild writes into its project, so it runs on a copy. Its template is part of the expo package.
beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'crisper-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(path.join(import.meta.dirname, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(NODE_MODULES, path.join(projectDirectory, 'node_modules'), 'junction');
  await promisify(execFile)(
    process.execPath,
    [path.join(NODE_MODULES, 'expo/bin/cli'), 'prebuild', '--no-install'],
    { cwd: projectDirectory, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' } },
  );
}, 180_000);

afterAll(() => rm(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  const readManifest = () => readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`);

  it('declares the widget', () => {
    expect(readManifest()).toContain(`<receiver android:name=".widget.${WIDGET_NAME}"`);
  });

  it('updates the widget every 30 minutes', () => {
    const provider = readOutput(`${ANDROID_MAIN}/res/xml/widgetprovider_urgentitem.xml`);

    expect(provider).toContain('android:updatePeriodMillis="1800000"');
  });

  it.each([
    'res/drawable/urgentitem_preview.png',
    `assets/fonts/${fontFamilies.semibold}.ttf`,
    `assets/fonts/${fontFamilies.bold}.ttf`,
  ])("has the widget's %s", (relativePath) => {
    expect(existsSync(path.join(projectDirectory, ANDROID_MAIN, relativePath))).toBe(true);
  });

  it("opens the widget's links", () => {
    expect(readManifest()).toContain(`<data android:scheme="${WIDGET_URL_SCHEME}"/>`);
  });

  // Gradle adds those of the libraries' own manifests, such as POST_NOTIFICATIONS.
  it('requests only the permissions that the app uses', () => {
    const permissions = listMatches(
      readManifest(),
      /<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g,
    );

    expect(permissions).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => readOutput('ios/Crisper/Info.plist');

  it('builds an app extension', () => {
    const project = readOutput('ios/Crisper.xcodeproj/project.pbxproj');

    expect(project).toContain('productType = "com.apple.product-type.app-extension"');
  });

  it('has the widget in the extension', () => {
    expect(readOutput('ios/ExpoWidgetsTarget/index.swift')).toContain(`${WIDGET_NAME}()`);
  });

  it.each(['Crisper', 'ExpoWidgetsTarget'])('entitles %s to the App Group only', (target) => {
    const entitlements = readOutput(`ios/${target}/${target}.entitlements`);

    expect(listMatches(entitlements, /<(?:key|string)>([^<]+)/g)).toEqual([
      'com.apple.security.application-groups',
      'group.app.crisper',
    ]);
  });

  it("opens the widget's links", () => {
    expect(
      listMatches(readInfoPlist(), /URLSchemes<\/key>\s*<array>\s*<string>([^<]+)/g),
    ).toContain(WIDGET_URL_SCHEME);
  });

  // The local network is for expo-dev-client, which removes its entry from a release build.
  it('asks only for the permissions that the app uses', () => {
    expect(listMatches(readInfoPlist(), /<key>NS(\w+)UsageDescription/g)).toEqual([
      'Camera',
      'LocalNetwork',
      'PhotoLibrary',
    ]);
  });
});
