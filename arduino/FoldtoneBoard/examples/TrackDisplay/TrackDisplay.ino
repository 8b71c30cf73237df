// Shows the track on a 16x2 LCD and controls playback with five buttons.
//
// HC-05: TXD to pin 10, RXD to pin 11 through a voltage divider.
// LCD with a PCF8574 I2C adapter: SDA to A4, SCL to A5.
// Buttons, each to GND: 2 previous, 3 play/pause, 4 next, 5 volume down, 6 volume up.

#include <FoldtoneBoard.h>
#include <SoftwareSerial.h>

#include "I2cLcd.h"

const uint8_t LCD_ADDRESS = 0x27;  // 0x3F for a PCF8574A
const unsigned long DEBOUNCE_MS = 30;

struct Button {
  uint8_t pin;
  FoldtoneCommand command;
  bool isPressed;
  unsigned long lastChangeMs;
};

Button buttons[] = {
    {2, FoldtoneCommand::Previous, false, 0},
    {3, FoldtoneCommand::Play, false, 0},
    {4, FoldtoneCommand::Next, false, 0},
    {5, FoldtoneCommand::VolumeDown, false, 0},
    {6, FoldtoneCommand::VolumeUp, false, 0},
};

SoftwareSerial bluetooth(10, 11);
FoldtoneBoard board(bluetooth);
I2cLcd lcd(LCD_ADDRESS);

void pollButtons() {
  for (Button &button : buttons) {
    const bool isPressed = digitalRead(button.pin) == LOW;
    if (isPressed == button.isPressed || millis() - button.lastChangeMs < DEBOUNCE_MS) continue;
    button.isPressed = isPressed;
    button.lastChangeMs = millis();
    if (!isPressed) continue;

    const bool shouldPause = button.command == FoldtoneCommand::Play && board.isPlaying();
    board.sendCommand(shouldPause ? FoldtoneCommand::Pause : button.command);
  }
}

void drawTrack() {
  char status[16] = "";
  if (!board.isPlaying()) {
    strcpy(status, " Paused");
  } else if (board.getDurationSeconds() > 0) {
    const unsigned long seconds = board.getPositionSeconds();
    snprintf(status, sizeof(status), " %lu:%02lu", seconds / 60, seconds % 60);
  }
  lcd.drawRow(0, board.getTitle(), "");
  lcd.drawRow(1, board.getArtist(), status);
}

void setup() {
  bluetooth.begin(9600);
  for (const Button &button : buttons) pinMode(button.pin, INPUT_PULLUP);
  lcd.begin();
  lcd.drawRow(0, "Foldtone", "");
  lcd.drawRow(1, "Not connected", "");
}

void loop() {
  if (board.readEvent() == FoldtoneEvent::Track) drawTrack();
  pollButtons();
}
