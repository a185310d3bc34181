import { execSync } from 'node:child_process';
import { linkPaths } from '@guestlist/domain';
import { startTestServer } from '@guestlist/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { expoEnvironment } from '../../scripts/run';

// Runs the same config plugins as a prebuild, and writes no project.
const env = { ...process.env, ...expoEnvironment, EXPO_PUBLIC_SERVER_URL: 'https://guests.example.com' };
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { cwd: 'apps/phone', env, encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;

test('the Android manifest allows plain HTTP, opens door links, and asks for next to nothing', () => {
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const asked = permissions.flatMap(({ $ }) => ($['tools:node'] === 'remove' ? [] : $['android:name']));
  expect(asked).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  expect(application[0].$).toMatchObject({ 'android:usesCleartextTraffic': 'true', 'android:allowBackup': 'false' });
  const filters = application[0].activity[0]['intent-filter'];
  expect(filters.flatMap(({ data = [] }) => data)).toContainEqual({ $: { 'android:scheme': 'guestlist' } });
  expect(filters.find(({ $ }) => $?.['android:autoVerify'] === 'true').data).toEqual([
    { $: { 'android:scheme': 'https', 'android:host': 'guests.example.com', 'android:path': linkPaths.door } },
  ]);
});

test('Info.plist reaches the local network, has scenes and background work, and asks for nothing else', () => {
  const { infoPlist, entitlements } = ios;
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  expect(infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
  expect(infoPlist.UIBackgroundModes).toContain('processing');
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('guestlist');
  expect(entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:guests.example.com']);
});

test('the server vouches for the apps that its settings name', async () => {
  const [iosId, fingerprint] = [`ABCDE12345.${config.ios.bundleIdentifier}`, Array(32).fill('0A').join(':')];
  const server = await startTestServer({
    IOS_APP_ID: iosId,
    ANDROID_APP_ID: `${config.android.package},${fingerprint}`,
  });
  onTestFinished(() => server.stop());
  const get = (path) => server.nobody.must('GET', path);
  expect(await get('/.well-known/apple-app-site-association')).toEqual({
    applinks: { details: [{ appIDs: [iosId], components: [{ '/': '/app/join' }] }] },
  });
  expect(await get('/.well-known/assetlinks.json')).toMatchObject([
    { target: { package_name: 'app.guestlist.door', sha256_cert_fingerprints: [fingerprint] } },
  ]);
  expect(await get('/server')).toMatchObject({ hasNativeApp: true });
});
