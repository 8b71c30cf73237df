import type { Scheduler } from '../../src/platform/Scheduler';
import type { Services } from '../../src/services/createServices';
import type { FakePlatform } from '../fakes/createFakePlatform';

export type PreviewPlatform = FakePlatform<Scheduler>;

export interface Preview {
  services: Services;
  platform: PreviewPlatform;
}

export interface Scenario {
  /** Runs before the services are created. */
  configurePlatform?(platform: PreviewPlatform): void;
  /** Runs after the restore and the first scan. */
  runCommands?(preview: Preview): void | Promise<void>;
  /** Set when the first scan never ends. */
  isScanStalled?: boolean;
}
