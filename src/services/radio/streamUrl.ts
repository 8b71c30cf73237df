export const MAX_STREAM_URL_LENGTH = 2048;

export type StreamUrlError = 'empty' | 'tooLong' | 'unsupportedScheme' | 'malformed';

const HTTP_SCHEME_PATTERN = /^https?:\/\//i;

/** Returns why `text` is not a playable address, or undefined. Surrounding spaces are ignored. */
export function findStreamUrlError(text: string): StreamUrlError | undefined {
  const trimmedText = text.trim();
  if (trimmedText === '') return 'empty';
  if (trimmedText.length > MAX_STREAM_URL_LENGTH) return 'tooLong';
  if (!HTTP_SCHEME_PATTERN.test(trimmedText)) return 'unsupportedScheme';
  // The URL parser would join two pasted lines into one address.
  if (/[\r\n]/.test(trimmedText)) return 'malformed';
  return isHttpUrl(trimmedText) && URL.canParse(trimmedText) ? undefined : 'malformed';
}

/** Trims `text` and lower-cases its scheme. The rest stays as the user typed it. */
export function normalizeStreamUrl(text: string): string {
  return text.trim().replace(HTTP_SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
}

const HTTP_HOST_PATTERN = /^https?:\/\/(?:[^\s/?#@]*@)?(\[[\da-f:.]+\]|[^\s/?#:@<>]+)(?:[:/?#]|$)/i;

/**
 * Returns the host of an http or https `url`, and otherwise undefined. `URL` is JavaScript on
 * Hermes, which is too slow for every entry of a directory.
 */
export function getUrlHost(url: string): string | undefined {
  return HTTP_HOST_PATTERN.exec(url)?.[1];
}

export function isHttpUrl(url: string): boolean {
  return url.length <= MAX_STREAM_URL_LENGTH && HTTP_HOST_PATTERN.test(url);
}
