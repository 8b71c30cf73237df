#!/usr/bin/env bash
# Tests a host build of the library, then compiles and links every example for an Arduino Uno.
# Requires the Debian packages g++, gcc-avr, avr-libc and arduino-core-avr.
set -euo pipefail
shopt -s nullglob

test_directory=$(cd "$(dirname "$0")" && pwd)
library_directory=$test_directory/../FoldtoneBoard
platform_directory=${ARDUINO_AVR_DIRECTORY:-/usr/share/arduino/hardware/arduino/avr}
core_directories=("$platform_directory"/{cores/arduino,libraries/{SoftwareSerial/src,Wire/src{,/utility}}})
build_directory=$(mktemp -d)
trap 'rm -rf "$build_directory"' EXIT

warning_flags=(-Wall -Wextra -Werror)
# DECIMAL_DIG is missing from the C++ headers of Debian's avr-gcc 5.4, and WString.cpp needs it.
uno_flags=(
  -mmcu=atmega328p -DF_CPU=16000000L -DARDUINO=10819 -DARDUINO_AVR_UNO -DARDUINO_ARCH_AVR
  -DDECIMAL_DIG=__DECIMAL_DIG__ -Os -ffunction-sections -fdata-sections
  -I "$platform_directory/variants/standard" "${core_directories[@]/#/-I}"
)
uno_cpp_flags=("${uno_flags[@]}" -std=gnu++11 -fno-exceptions -fno-threadsafe-statics)

run_host_test() {
  g++ -std=c++11 "${warning_flags[@]}" -fsanitize=address,undefined -fno-sanitize-recover=all \
    -I "$test_directory/host" -I "$library_directory/src" \
    "$library_directory/src/FoldtoneBoard.cpp" "$test_directory/FoldtoneBoardTest.cpp" \
    -o "$build_directory/host-test"
  "$build_directory/host-test" "$test_directory/protocol-lines.tsv"
}

build_core_archive() {
  local directory source_path
  for directory in "${core_directories[@]}"; do
    for source_path in "$directory"/*.{c,S}; do
      avr-gcc "${uno_flags[@]}" -w -c "$source_path" -o "$build_directory/${source_path##*/}.o"
    done
    for source_path in "$directory"/*.cpp; do
      avr-g++ "${uno_cpp_flags[@]}" -w -c "$source_path" -o "$build_directory/${source_path##*/}.o"
    done
  done
  avr-ar rcs "$build_directory/core.a" "$build_directory"/*.o
}

build_example() {
  local sketch_path=$1 firmware_path=$build_directory/firmware.elf
  avr-g++ "${uno_cpp_flags[@]}" "${warning_flags[@]}" -Wl,--gc-sections -I "$library_directory/src" \
    -x c++ "$sketch_path" "$library_directory/src/FoldtoneBoard.cpp" \
    -x none "$build_directory/core.a" -o "$firmware_path"
  if grep -qw malloc <<<"$(avr-nm "$firmware_path")"; then
    echo "Expected no heap use, but ${sketch_path##*/} links malloc" >&2
    return 1
  fi
  avr-size "$firmware_path" | awk -v name="${sketch_path##*/}" \
    'NR == 2 { printf "%s: %d bytes of flash, %d bytes of RAM\n", name, $1 + $2, $2 + $3 }'
}

run_host_test
build_core_archive
for sketch_path in "$library_directory"/examples/*/*.ino; do
  build_example "$sketch_path"
done
