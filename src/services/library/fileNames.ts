const AUDIO_EXTENSION_PATTERN = /\.(mp3|m4a|aac|flac|ogg|opus|wav)$/i;

export function isAudioFileName(fileName: string): boolean {
  return AUDIO_EXTENSION_PATTERN.test(fileName);
}

export function removeExtension(fileName: string): string {
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0 ? fileName.slice(0, dotIndex) : fileName;
}
