import { flattenManifest } from './flattenManifest';

test('a manifest becomes one entry for each attribute or name-only element', () => {
  const xml = `<manifest xmlns:android="urn:android">
    <uses-permission android:name="INTERNET"/>
    <activity android:name=".Main" android:exported="true">
      <intent-filter><data android:scheme="foldtone"/></intent-filter>
    </activity>
  </manifest>`;

  expect(flattenManifest(xml)).toEqual([
    'uses-permission[INTERNET]',
    'activity[.Main] exported=true',
    '.Main > intent-filter > data scheme=foldtone',
  ]);
});
