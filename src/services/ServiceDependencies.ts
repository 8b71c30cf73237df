import type { PlatformAdapters } from '../platform/PlatformAdapters';
import type { RadioDirectory } from './radio/RadioDirectory';

/** What an entry point hands to `createServices`. */
export interface ServiceDependencies extends PlatformAdapters {
  radioDirectory: RadioDirectory;
}
