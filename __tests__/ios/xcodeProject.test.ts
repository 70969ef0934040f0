import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from '@bacons/xcode/json';
import plist from '@expo/plist';

import packageManifest from '../../package.json';

interface ProjectObject {
  isa: string;
  path?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, string>;
}

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const readPlist = (fileName: string) => plist.parse(readText(`ios/Inkset/${fileName}`));

const project = parse(readText('ios/Inkset.xcodeproj/project.pbxproj'));
const objects = project.objects as unknown as Record<string, ProjectObject>;
const infoPlist = readPlist('Info.plist');

function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => path.join(directory, filePath))
    .sort();
}

/** Joins the paths of an object and its enclosing groups. */
function resolvePath(objectId: string): string {
  const groupId = Object.keys(objects).find((id) => objects[id]!.children?.includes(objectId));
  return path.join(groupId ? resolvePath(groupId) : 'ios', objects[objectId]!.path ?? '');
}

function listBuildPhaseFiles(isa: string) {
  const buildPhase = Object.values(objects).find((object) => object.isa === isa)!;
  return buildPhase.files!.map((id) => resolvePath(objects[id]!.fileRef!)).sort();
}

describe('target', () => {
  it('compiles exactly the Swift and Objective-C++ files under ios/Inkset', () => {
    expect(listBuildPhaseFiles('PBXSourcesBuildPhase')).toEqual(
      listFiles('ios/Inkset', /\.(swift|mm)$/),
    );
  });

  it('copies the fonts, the assets, the launch screen and the privacy manifest', () => {
    expect(listBuildPhaseFiles('PBXResourcesBuildPhase')).toEqual([
      ...listFiles('assets/fonts', /\.ttf$/),
      'ios/Inkset/Images.xcassets',
      'ios/Inkset/LaunchScreen.storyboard',
      'ios/Inkset/PrivacyInfo.xcprivacy',
    ]);
  });

  it('builds for iPhone and iPad on iOS 17 with the entitlements, in both configurations', () => {
    const targetSettings = Object.values(objects)
      .map((object) => object.buildSettings)
      .filter((settings) => settings?.PRODUCT_NAME);
    const expectedSettings = {
      CODE_SIGN_ENTITLEMENTS: 'Inkset/Inkset.entitlements',
      IPHONEOS_DEPLOYMENT_TARGET: '17.0',
      MARKETING_VERSION: packageManifest.version,
      TARGETED_DEVICE_FAMILY: '1,2',
    };

    expect(targetSettings).toMatchObject([expectedSettings, expectedSettings]);
  });

  it('runs with a StoreKit configuration file that exists', () => {
    const scheme = readText('ios/Inkset.xcodeproj/xcshareddata/xcschemes/Inkset.xcscheme');
    const [, filePath] = /StoreKitConfigurationFileReference\s+identifier = "(.+)"/.exec(scheme)!;

    expect(existsSync(path.join('ios/Inkset.xcworkspace', filePath!))).toBe(true);
  });
});

describe('Info.plist', () => {
  it('registers every font, and the icon font that its pod copies', () => {
    const fontPaths = [
      ...listFiles('assets/fonts', /\.ttf$/),
      ...listFiles('node_modules/@react-native-vector-icons/material-design-icons/fonts', /\.ttf$/),
    ];

    expect(infoPlist.UIAppFonts).toEqual(fontPaths.map((font) => path.basename(font)).sort());
  });

  it.each([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    // Never requested, but the geolocation library links the API, which App Store Connect checks.
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has a sentence for %s', (key) => {
    expect(infoPlist[key]).toMatch(/^Inkset .+\.$/);
  });

  it('may query for Instagram', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['instagram-stories']);
  });

  it('wakes only for silent pushes', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['remote-notification']);
  });

  it.each(['UIFileSharingEnabled', 'NSUbiquitousContainers'])(
    'omits %s, which would show journal files in the Files app',
    (key) => {
      expect(infoPlist[key]).toBeUndefined();
    },
  );
});

it('sets up a pod for each permission that the adapter requests', () => {
  const adapterSource = readText('src/adapters/createNativePermissions.ts');
  const requestedNames = [...adapterSource.matchAll(/PERMISSIONS\.IOS\.(\w+)/g)].map(([, name]) =>
    name!.replaceAll('_', ''),
  );
  const [, podList] = /setup_permissions\(\[(.+)\]\)/.exec(readText('ios/Podfile'))!;

  expect(podList!.toUpperCase().match(/\w+/g)).toEqual(requestedNames.sort());
});

it('is entitled to CloudKit, iCloud files and push', () => {
  expect(readPlist('Inkset.entitlements')).toMatchObject({
    'aps-environment': 'development',
    'com.apple.developer.icloud-container-identifiers': ['iCloud.app.inkset.journal'],
    'com.apple.developer.icloud-services': ['CloudDocuments', 'CloudKit'],
    'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.inkset.journal'],
  });
});

it('declares no collected data and no tracking', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

it('has an app icon of 1024 pixels without an alpha channel, as the App Store requires', () => {
  const png = readFileSync('ios/Inkset/Images.xcassets/AppIcon.appiconset/AppIcon.png');
  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] };

  // PNG color type 2 is RGB.
  expect(header).toEqual({ width: 1024, height: 1024, colorType: 2 });
});
