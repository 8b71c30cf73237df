// Lights one LED for each band of the spectrum. Switch on "Send spectrum" in the app.
//
// HC-05: TXD to pin 10, RXD to pin 11 through a voltage divider.
// LEDs: pins 2 (lowest band) to 9 (highest band), each through 330 ohms to GND.

#include <FoldtoneBoard.h>
#include <SoftwareSerial.h>

const uint8_t FIRST_LED_PIN = 2;
const uint8_t THRESHOLD_LEVEL = 128;
// The frames stop without notice when the connection drops.
const unsigned long FRAME_TIMEOUT_MS = 1000;

SoftwareSerial bluetooth(10, 11);
FoldtoneBoard board(bluetooth);
unsigned long lastFrameMs = 0;

void setup() {
  bluetooth.begin(9600);
  for (uint8_t index = 0; index < FoldtoneBoard::BAND_COUNT; index++) {
    pinMode(FIRST_LED_PIN + index, OUTPUT);
  }
}

void loop() {
  if (board.readEvent() == FoldtoneEvent::Spectrum) lastFrameMs = millis();

  const bool isFrameCurrent = millis() - lastFrameMs < FRAME_TIMEOUT_MS;
  for (uint8_t index = 0; index < FoldtoneBoard::BAND_COUNT; index++) {
    const bool isLit = isFrameCurrent && board.getBandLevel(index) >= THRESHOLD_LEVEL;
    digitalWrite(FIRST_LED_PIN + index, isLit ? HIGH : LOW);
  }
}
