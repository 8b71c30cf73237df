export interface AudioTags {
  title?: string;
  artist?: string;
  album?: string;
  durationMs?: number;
  discNo?: number;
  trackNo?: number;
}
