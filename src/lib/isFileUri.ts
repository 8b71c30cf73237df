/** True for the URI schemes with which another app hands over a file. */
export function isFileUri(uri: string): boolean {
  return /^(content|file):\/\//i.test(uri);
}
