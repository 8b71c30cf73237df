#ifndef FOLDTONE_BOARD_H
#define FOLDTONE_BOARD_H

#include <Arduino.h>

enum class FoldtoneCommand : uint8_t { Play, Pause, Next, Previous, VolumeUp, VolumeDown };

enum class FoldtoneEvent : uint8_t { None, Track, Spectrum };

// The board's end of the Foldtone serial protocol. Allocates no heap memory.
class FoldtoneBoard {
 public:
  static const uint8_t BAND_COUNT = 8;

  explicit FoldtoneBoard(Stream &stream) : stream_(stream) {}

  // Consumes the available input up to the end of the first valid line, without blocking.
  // Call it on every pass of loop(). An invalid line leaves all values unchanged.
  FoldtoneEvent readEvent();

  void sendCommand(FoldtoneCommand command);

  // UTF-8. Both are empty before the first Track event and valid until the next one.
  const char *getTitle() const { return trackText_; }
  const char *getArtist() const { return trackText_ + artistOffset_; }

  bool isPlaying() const { return isPlaying_; }

  // Both are 0 for a radio stream.
  uint32_t getPositionSeconds() const { return positionSeconds_; }
  uint32_t getDurationSeconds() const { return durationSeconds_; }

  // Returns 0 to 255, with bandIndex 0 as the lowest frequency. Returns 0 while paused and for
  // bandIndex >= BAND_COUNT.
  uint8_t getBandLevel(uint8_t bandIndex) const;

 private:
  // The protocol's limit, newline included. The buffers store a NUL in the newline's byte.
  static const uint8_t MAX_LINE_BYTES = 192;

  FoldtoneEvent parseLine();
  bool parseTrackLine();
  bool parseSpectrumLine();

  Stream &stream_;
  char line_[MAX_LINE_BYTES] = {};
  uint8_t lineLength_ = 0;
  bool isDiscardingLine_ = false;

  // The title, then the artist at artistOffset_, each terminated by NUL.
  char trackText_[MAX_LINE_BYTES] = {};
  uint8_t artistOffset_ = 0;
  bool isPlaying_ = false;
  uint32_t positionSeconds_ = 0;
  uint32_t durationSeconds_ = 0;
  uint8_t bandLevels_[BAND_COUNT] = {};
};

#endif
