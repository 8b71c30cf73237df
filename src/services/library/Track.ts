export interface Track {
  /** `volumeId/relativePath`. */
  id: string;
  volumeId: string;
  /** Relative to the volume, without a leading or trailing slash; empty at the volume's root. */
  directoryPath: string;
  fileName: string;
  /** The title tag, or the file name without its extension when the tag is blank. */
  title: string;
  artist?: string;
  album?: string;
  /** 0 while unknown. */
  durationMs: number;
  discNo?: number;
  trackNo?: number;
  sizeBytes: number;
  lastModifiedMs: number;
  /** True when the file is gone or its volume is not mounted. */
  isMissing: boolean;
}
