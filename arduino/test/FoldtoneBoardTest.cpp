// Usage: FoldtoneBoardTest protocol-lines.tsv
#include <FoldtoneBoard.h>

#include <fstream>
#include <iostream>
#include <map>
#include <sstream>
#include <string>
#include <vector>

namespace {

class FakeStream : public Stream {
 public:
  std::string input;
  std::string output;

  int available() override { return static_cast<int>(input.size()); }
  int read() override {
    const unsigned char byte = input.front();
    input.erase(0, 1);
    return byte;
  }
  size_t print(const char *text) override {
    output += text;
    return std::string(text).size();
  }
};

struct Harness {
  FakeStream stream;
  FoldtoneBoard board{stream};

  // Returns the values after each event that text causes, one event a line.
  std::string receiveText(const std::string &text) {
    stream.input += text;
    std::string events;
    for (FoldtoneEvent event; (event = board.readEvent()) != FoldtoneEvent::None;) {
      if (!events.empty()) events += '\n';
      events += event == FoldtoneEvent::Track ? formatTrack() : formatSpectrum();
    }
    return events;
  }

  std::string formatTrack() const {
    std::ostringstream text;
    text << '<' << board.getTitle() << "> <" << board.getArtist() << "> "
         << (board.isPlaying() ? "playing " : "paused ") << board.getPositionSeconds() << ' '
         << board.getDurationSeconds();
    return text.str();
  }

  std::string formatSpectrum() const {
    std::string text;
    for (uint8_t index = 0; index < FoldtoneBoard::BAND_COUNT; index++) {
      text += (index == 0 ? "" : " ") + std::to_string(board.getBandLevel(index));
    }
    return text;
  }
};

const std::string TRACK_LINE = "T:Song|A:Band|S:playing|P:1/2";
const std::string TRACK_VALUES = "<Song> <Band> playing 1 2";

const std::map<std::string, FoldtoneCommand> COMMANDS_BY_NAME = {
    {"play", FoldtoneCommand::Play},         {"pause", FoldtoneCommand::Pause},
    {"next", FoldtoneCommand::Next},         {"previous", FoldtoneCommand::Previous},
    {"volumeUp", FoldtoneCommand::VolumeUp}, {"volumeDown", FoldtoneCommand::VolumeDown},
};

int checkCount = 0;
int failureCount = 0;

void expectEqual(const std::string &name, const std::string &actual, const std::string &expected) {
  checkCount++;
  if (actual == expected) return;
  failureCount++;
  std::cerr << "FAIL " << name << "\n  expected: " << expected << "\n  actual:   " << actual << '\n';
}

std::vector<std::string> splitColumns(const std::string &row) {
  std::vector<std::string> columns;
  std::istringstream text(row);
  for (std::string column; std::getline(text, column, '\t');) columns.push_back(column);
  return columns;
}

void testFixtureRow(const std::vector<std::string> &columns) {
  const std::string &kind = columns.at(0), &name = columns.at(1), &line = columns.at(2);
  Harness harness;
  if (kind == "command") {
    harness.board.sendCommand(COMMANDS_BY_NAME.at(name));
    expectEqual(name, harness.stream.output, line + '\n');
  } else if (kind == "ignored") {
    harness.receiveText(TRACK_LINE + '\n');
    expectEqual(name + " causes no event", harness.receiveText(line + '\n'), "");
    expectEqual(name + " keeps the track", harness.formatTrack(), TRACK_VALUES);
  } else {
    expectEqual(name, harness.receiveText(line + '\n'), columns.at(4));
  }
}

void testLineSplitIntoSingleBytes() {
  Harness harness;
  std::string events;
  for (char byte : TRACK_LINE + '\n') events += harness.receiveText(std::string(1, byte));
  expectEqual("a line split into single bytes causes one event", events, TRACK_VALUES);
}

void testJoinedLines() {
  expectEqual("two joined lines cause two events in order",
              Harness().receiveText(TRACK_LINE + "\nV:0102030405060708\n"),
              TRACK_VALUES + "\n1 2 3 4 5 6 7 8");
}

void testCrlf() {
  expectEqual("CRLF ends a line", Harness().receiveText(TRACK_LINE + "\r\n"), TRACK_VALUES);
}

void testOversizedLine() {
  const std::string suffix = "|A:|S:paused|P:0/0\n";
  const std::string line = "T:" + std::string(193 - 2 - suffix.size(), 'x') + suffix;
  expectEqual("a line of 193 bytes is discarded and the next is parsed",
              Harness().receiveText(line + TRACK_LINE + '\n'), TRACK_VALUES);
}

void testNulByte() {
  expectEqual("a line with a NUL byte is discarded",
              Harness().receiveText(TRACK_LINE + std::string("\0" "9\n", 3)), "");
}

void testPauseClearsSpectrum() {
  Harness harness;
  harness.receiveText("V:FFFFFFFFFFFFFFFF\nT:Song|A:|S:paused|P:1/2\n");
  expectEqual("a paused line sets all bands to 0", harness.formatSpectrum(), "0 0 0 0 0 0 0 0");
}

void testBandIndexOutOfRange() {
  Harness harness;
  harness.receiveText("V:FFFFFFFFFFFFFFFF\n");
  expectEqual("getBandLevel(8) returns 0", std::to_string(harness.board.getBandLevel(8)), "0");
}

}  // namespace

int main(int argumentCount, char **arguments) {
  std::ifstream fixture(argumentCount == 2 ? arguments[1] : "");
  for (std::string row; std::getline(fixture, row);) {
    if (!row.empty() && row[0] != '#') testFixtureRow(splitColumns(row));
  }
  if (checkCount == 0) {
    std::cerr << "Expected the path of a non-empty protocol-lines.tsv as the only argument\n";
    return 2;
  }
  testLineSplitIntoSingleBytes();
  testJoinedLines();
  testCrlf();
  testOversizedLine();
  testNulByte();
  testPauseClearsSpectrum();
  testBandIndexOutOfRange();
  std::cout << "Host test: " << checkCount - failureCount << " of " << checkCount << " passed\n";
  return failureCount == 0 ? 0 : 1;
}
