// The part of the Arduino core that the library uses, for the host build.
#ifndef ARDUINO_H
#define ARDUINO_H

#include <stddef.h>
#include <stdint.h>

#define F(text) (text)

class Stream {
 public:
  virtual int available() = 0;
  virtual int read() = 0;
  virtual size_t print(const char *text) = 0;
};

#endif
