#!/bin/sh
# Renders every PNG in this directory from mark.svg. Requires Chromium and ImageMagick.
set -eu
cd "$(dirname "$0")"

chromium --headless --no-sandbox --default-background-color=00000000 --window-size=1400,1400 \
  --screenshot=splash-icon.png mark.svg
convert splash-icon.png -trim +repage -background none -gravity center -extent 1024x1024 \
  -strip splash-icon.png

convert -size 1024x1024 gradient:'#26292D-#0E0F11' splash-icon.png -composite \
  -alpha off -depth 8 -strip PNG24:icon.png

# Android masks an adaptive icon to a circle of 61 % of its width.
convert splash-icon.png -resize 72% -background none -gravity center -extent 1024x1024 \
  -strip adaptive-icon.png
convert adaptive-icon.png -fill white -colorize 100 -strip PNG32:monochrome-icon.png

convert splash-icon.png -trim +repage -resize 88x88 -background none -gravity center -extent 96x96 \
  -fill white -colorize 100 -strip PNG32:notification-icon.png
