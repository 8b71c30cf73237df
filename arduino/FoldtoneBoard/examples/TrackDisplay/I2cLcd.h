#ifndef I2C_LCD_H
#define I2C_LCD_H

#include <Arduino.h>
#include <Wire.h>

// A 16x2 HD44780 display behind a PCF8574: P0 is RS, P2 is E, P3 is the backlight and P4 to P7
// are D4 to D7.
class I2cLcd {
 public:
  explicit I2cLcd(uint8_t address) : address_(address) {}

  void begin() {
    Wire.begin();
    delay(50);
    // Three resets in 8-bit mode, then the switch to 4-bit mode.
    const uint8_t resetNibbles[] = {0x3, 0x3, 0x3, 0x2};
    for (uint8_t nibble : resetNibbles) {
      writeNibble(nibble, INSTRUCTION_REGISTER);
      delay(5);
    }
    writeByte(0x28, INSTRUCTION_REGISTER);  // Two rows, 5x8 font
    writeByte(0x0C, INSTRUCTION_REGISTER);  // Display on, cursor off
    writeByte(0x06, INSTRUCTION_REGISTER);  // Left to right
  }

  // Fills the row with the UTF-8 text, followed by the right-aligned ASCII suffix. The display
  // has no Unicode font, so each character outside ASCII shows as "?".
  void drawRow(uint8_t rowIndex, const char *text, const char *suffix) {
    writeByte(rowIndex == 0 ? 0x80 : 0xC0, INSTRUCTION_REGISTER);
    for (size_t column = strlen(suffix); column < COLUMN_COUNT; column++) {
      writeByte(consumeCharacter(text), DATA_REGISTER);
    }
    while (*suffix != '\0') writeByte(*suffix++, DATA_REGISTER);
  }

 private:
  static const uint8_t COLUMN_COUNT = 16;
  static const uint8_t INSTRUCTION_REGISTER = 0x00;
  static const uint8_t DATA_REGISTER = 0x01;
  static const uint8_t ENABLE_BIT = 0x04;
  static const uint8_t BACKLIGHT_BIT = 0x08;

  // Advances cursor by one UTF-8 sequence. Returns a space at the end of the text.
  static char consumeCharacter(const char *&cursor) {
    if (*cursor == '\0') return ' ';
    const uint8_t firstByte = *cursor++;
    while ((*cursor & 0xC0) == 0x80) cursor++;
    return firstByte < 0x80 ? firstByte : '?';
  }

  void writeByte(uint8_t value, uint8_t registerBit) {
    writeNibble(value >> 4, registerBit);
    writeNibble(value & 0x0F, registerBit);
  }

  void writeNibble(uint8_t nibble, uint8_t registerBit) {
    const uint8_t pins = (nibble << 4) | BACKLIGHT_BIT | registerBit;
    Wire.beginTransmission(address_);
    Wire.write(pins);
    Wire.write(static_cast<uint8_t>(pins | ENABLE_BIT));
    Wire.write(pins);
    Wire.endTransmission();
  }

  const uint8_t address_;
};

#endif
