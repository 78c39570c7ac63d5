#!/usr/bin/env bash
# Parses and lints every Swift file, then tests the watch's core.
set -euo pipefail
cd "$(dirname "$0")/.."

SWIFT_PATHS=(Package.swift modules native-tests targets)

find "${SWIFT_PATHS[@]}" -name '*.swift' -print0 | xargs -0 -n 1 swiftc -parse
swift format lint --strict --recursive "${SWIFT_PATHS[@]}"
swift test
