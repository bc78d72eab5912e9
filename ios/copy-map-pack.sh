#!/bin/bash
# Xcode build phase: fills the directory behind the project's "pack" folder reference.
set -e
cd "$SRCROOT/.."

arguments=(--assets .cache/ios)
if [[ "$CONFIGURATION" == Release ]]; then
  arguments+=(--release)
fi
"$NODE_BINARY" --import tsx tools/native/copyPack.ts "${arguments[@]}"
