/**
 * The router decodes a parameter more than once, which would change an id that holds "%41".
 * The encoded form has no percent sign.
 */
export function encodeRouteParam(text: string): string {
  return encodeURIComponent(text).replaceAll('~', '%7E').replaceAll('%', '~');
}

export function decodeRouteParam(param: string): string {
  try {
    return decodeURIComponent(param.replaceAll('~', '%'));
  } catch {
    return param;
  }
}
