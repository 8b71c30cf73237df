#include "FoldtoneBoard.h"

#include <ctype.h>
#include <stdlib.h>
#include <string.h>

namespace {

// Advances cursor past prefix when the text at cursor starts with it.
bool consumePrefix(const char *&cursor, const char *prefix) {
  const size_t length = strlen(prefix);
  if (strncmp(cursor, prefix, length) != 0) return false;
  cursor += length;
  return true;
}

// Advances cursor to the next field separator and returns the number of bytes passed.
size_t consumeField(const char *&cursor) {
  const size_t length = strcspn(cursor, "|");
  cursor += length;
  return length;
}

// Nine digits is the most that always fits value.
bool consumeNumber(const char *&cursor, uint32_t &value) {
  const size_t digitCount = strspn(cursor, "0123456789");
  if (digitCount == 0 || digitCount > 9) return false;
  value = strtoul(cursor, nullptr, 10);
  cursor += digitCount;
  return true;
}

uint8_t parseHexDigit(char digit) {
  return isdigit(digit) ? digit - '0' : toupper(digit) - 'A' + 10;
}

}  // namespace

FoldtoneEvent FoldtoneBoard::readEvent() {
  while (stream_.available() > 0) {
    const char character = static_cast<char>(stream_.read());
    if (character == '\n') {
      line_[lineLength_] = '\0';
      const FoldtoneEvent event = isDiscardingLine_ ? FoldtoneEvent::None : parseLine();
      lineLength_ = 0;
      isDiscardingLine_ = false;
      if (event != FoldtoneEvent::None) return event;
    } else if (character == '\r') {
      continue;
    } else if (character == '\0' || lineLength_ == MAX_LINE_BYTES - 1) {
      isDiscardingLine_ = true;
    } else {
      line_[lineLength_++] = character;
    }
  }
  return FoldtoneEvent::None;
}

void FoldtoneBoard::sendCommand(FoldtoneCommand command) {
  switch (command) {
    case FoldtoneCommand::Play:
      stream_.print(F("CMD:PLAY\n"));
      break;
    case FoldtoneCommand::Pause:
      stream_.print(F("CMD:PAUSE\n"));
      break;
    case FoldtoneCommand::Next:
      stream_.print(F("CMD:NEXT\n"));
      break;
    case FoldtoneCommand::Previous:
      stream_.print(F("CMD:PREV\n"));
      break;
    case FoldtoneCommand::VolumeUp:
      stream_.print(F("CMD:VOL+\n"));
      break;
    case FoldtoneCommand::VolumeDown:
      stream_.print(F("CMD:VOL-\n"));
      break;
  }
}

uint8_t FoldtoneBoard::getBandLevel(uint8_t bandIndex) const {
  return bandIndex < BAND_COUNT ? bandLevels_[bandIndex] : 0;
}

FoldtoneEvent FoldtoneBoard::parseLine() {
  if (parseTrackLine()) return FoldtoneEvent::Track;
  if (parseSpectrumLine()) return FoldtoneEvent::Spectrum;
  return FoldtoneEvent::None;
}

bool FoldtoneBoard::parseTrackLine() {
  const char *cursor = line_;
  if (!consumePrefix(cursor, "T:")) return false;
  const char *title = cursor;
  const size_t titleLength = consumeField(cursor);

  if (!consumePrefix(cursor, "|A:")) return false;
  const char *artist = cursor;
  const size_t artistLength = consumeField(cursor);

  const bool isPlaying = consumePrefix(cursor, "|S:playing");
  if (!isPlaying && !consumePrefix(cursor, "|S:paused")) return false;

  uint32_t positionSeconds;
  uint32_t durationSeconds;
  if (!consumePrefix(cursor, "|P:") || !consumeNumber(cursor, positionSeconds)) return false;
  if (!consumePrefix(cursor, "/") || !consumeNumber(cursor, durationSeconds)) return false;
  if (*cursor != '\0') return false;

  memset(trackText_, 0, sizeof(trackText_));
  memcpy(trackText_, title, titleLength);
  artistOffset_ = titleLength + 1;
  memcpy(trackText_ + artistOffset_, artist, artistLength);
  isPlaying_ = isPlaying;
  positionSeconds_ = positionSeconds;
  durationSeconds_ = durationSeconds;
  // The app sends no spectrum while paused, so the last frame would otherwise remain.
  if (!isPlaying) memset(bandLevels_, 0, sizeof(bandLevels_));
  return true;
}

bool FoldtoneBoard::parseSpectrumLine() {
  const char *digits = line_;
  if (!consumePrefix(digits, "V:")) return false;
  const size_t digitCount = strspn(digits, "0123456789ABCDEFabcdef");
  if (digitCount != 2 * BAND_COUNT || digits[digitCount] != '\0') return false;

  for (uint8_t index = 0; index < BAND_COUNT; index++) {
    bandLevels_[index] = parseHexDigit(digits[2 * index]) * 16 + parseHexDigit(digits[2 * index + 1]);
  }
  return true;
}
