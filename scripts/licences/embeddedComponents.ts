import type { ThirdPartyComponent } from '../../src/features/licences/ThirdPartyNotices';

const ROWS: [name: string, licenceId: string, copyrightHolder: string][] = [
  // Fonts
  ['Inter', 'OFL-1.1', '2020 The Inter Project Authors'],
  ['Ionicons', 'MIT', '2015-present Ionic'],
  ['Material Design Icons', 'Apache-2.0', 'Pictogrammers'],
  ['Material Symbols', 'Apache-2.0', 'Google LLC'],
  ['OpenDyslexic', 'OFL-1.1', '2019 Abbie Gonzalez, with Reserved Font Name OpenDyslexic'],
  // Gradle dependencies of the linked packages
  ['AndroidSVG', 'Apache-2.0', 'Paul LeBeau, Cave Rock Software Ltd.'],
  ['AndroidX', 'Apache-2.0', 'The Android Open Source Project'],
  ['AndroidX Media3', 'Apache-2.0', 'The Android Open Source Project'],
  ['APNG4Android', 'Apache-2.0', 'Zhou Pengfei'],
  ['Brotli', 'MIT', 'the Brotli Authors'],
  ['fbjni', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['Fresco', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['Glide', 'BSD-2-Clause', '2014 Google, Inc.'],
  ['Glide Transformations', 'Apache-2.0', 'Wasabeef'],
  ['Guava', 'Apache-2.0', 'The Guava Authors'],
  ['Hermes', 'MIT', 'Meta Platforms, Inc. and affiliates'],
  ['Kotlin and kotlinx', 'Apache-2.0', 'JetBrains s.r.o. and contributors'],
  ['Material Components for Android', 'Apache-2.0', 'The Android Open Source Project'],
  ['Oboe', 'Apache-2.0', 'The Android Open Source Project'],
  ['OkHttp and Okio', 'Apache-2.0', 'Square, Inc.'],
  ['SoLoader', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['Timber', 'Apache-2.0', 'Jake Wharton'],
  ['zstd-kmp', 'Apache-2.0', 'Square, Inc.'],
  // C++ libraries inside react-native and react-native-audio-api
  ['concurrentqueue', 'BSD-2-Clause', 'Cameron Desrochers'],
  ['double-conversion', 'BSD-3-Clause', 'the V8 project authors'],
  ['fast_float', 'MIT', 'The fast_float authors'],
  ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'],
  ['Folly', 'Apache-2.0', 'Meta Platforms, Inc. and affiliates'],
  ['glog', 'BSD-3-Clause', 'Google Inc.'],
  ['PFFFT', 'BSD-3-Clause', 'Julien Pommier, the University Corporation for Atmospheric Research'],
  ['r8brain-free-src', 'MIT', 'Aleksey Vaneev'],
];

/** What the app ships that has no package.json to read. Update it when a native package changes. */
export const EMBEDDED_COMPONENTS: ThirdPartyComponent[] = ROWS.map(
  ([name, licenceId, copyrightHolder]) => ({
    name,
    licenceId,
    copyright: `Copyright ${copyrightHolder}`,
  }),
);
