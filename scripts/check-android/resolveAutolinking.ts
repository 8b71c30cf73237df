import { runNodeScript } from './runNodeScript';

export interface LinkedLibrary {
  packageName: string;
  /** The absolute path of the library's Gradle project. */
  sourceDirectory: string;
}

interface ExpoResolution {
  modules: { packageName: string; projects: { sourceDir: string }[] }[];
}

interface ReactNativeResolution {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking<Resolution>(command: string): Resolution {
  return JSON.parse(
    runNodeScript('expo/bin/autolinking', [command, '--platform', 'android', '--json']),
  );
}

/** Returns the libraries that Gradle would build into the app. */
export function resolveAutolinking(): LinkedLibrary[] {
  const { modules } = runAutolinking<ExpoResolution>('resolve');
  const { dependencies } = runAutolinking<ReactNativeResolution>('react-native-config');
  return [
    ...modules.flatMap(({ packageName, projects }) =>
      projects.map(({ sourceDir }) => ({ packageName, sourceDirectory: sourceDir })),
    ),
    ...Object.entries(dependencies).map(([packageName, { platforms }]) => ({
      packageName,
      sourceDirectory: platforms.android.sourceDir,
    })),
  ];
}
