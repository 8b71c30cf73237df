export interface M3uEntry {
  /** Absolute. */
  path: string;
  title: string;
  artist?: string;
  /** 0 when unknown. */
  durationMs: number;
}

/** Control characters and the Unicode line separators, any of which a reader may take for a break. */
const LINE_BREAKS = /[\u0000-\u001f\u007f\u0085\u2028\u2029]+/g;
const NAME_DIRECTIVE = /^[ \t\uFEFF]*#PLAYLIST:(.*)$/im;

function flattenText(text: string): string {
  return text.replace(LINE_BREAKS, ' ');
}

/** A path that a plain line would alter becomes a file URL. */
function formatPath(path: string): string {
  if (flattenText(path) === path && !path.includes('\\')) return path;
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function formatEntry({ path, title, artist, durationMs }: M3uEntry): string {
  const seconds = durationMs > 0 ? Math.round(durationMs / 1000) : -1;
  const label = flattenText(artist ? `${artist} - ${title}` : title);
  return `#EXTINF:${seconds},${label}\n${formatPath(path)}\n`;
}

export function formatM3u(name: string, entries: readonly M3uEntry[]): string {
  return `#EXTM3U\n#PLAYLIST:${flattenText(name)}\n${entries.map(formatEntry).join('')}`;
}

/** Returns the value of the `#PLAYLIST` directive, or an empty string. */
export function parseM3uName(text: string): string {
  return NAME_DIRECTIVE.exec(text)?.[1]?.trim() ?? '';
}

/** Replaces what FAT and exFAT forbid, and a leading dot, which would hide the file. */
export function formatM3uFileName(name: string): string {
  // 60 code points of up to 4 bytes each stay within the 255 bytes of a file name.
  const stem = [...flattenText(name)].slice(0, 60).join('');
  return `${stem.replace(/^\.|["*/:<>?\\|]/g, '_')}.m3u`;
}
