#!/usr/bin/env bash
# Renders the PNG files in this directory from mark.svg. Requires rsvg-convert (librsvg).
set -euo pipefail
cd "$(dirname "$0")"

# Usage: render_png OUTPUT_FILE STROKE_COLOR VIEW_BOX [BACKGROUND_COLOR]
render_png() {
  sed -e "s/currentColor/$2/" -e "s/viewBox=\"[^\"]*\"/viewBox=\"$3\"/" mark.svg |
    rsvg-convert --width 1024 --height 1024 --background-color "${4:-none}" --output "$1"
}

render_png icon.png '#26E19A' '18 18 72 72' '#121212'
render_png adaptive-foreground.png '#26E19A' '-7 -7 122 122'
render_png adaptive-monochrome.png '#FFFFFF' '-7 -7 122 122'
render_png splash-light.png '#066747' '26 26 56 56'
render_png splash-dark.png '#26E19A' '26 26 56 56'
