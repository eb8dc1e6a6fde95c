#!/bin/bash
# Xcode build phase. React Native's with-environment.sh provides NODE_BINARY.
set -e

export PROJECT_ROOT="$PROJECT_DIR/.."
cd "$PROJECT_ROOT"

if [[ "$CONFIGURATION" == *Debug* ]]; then
  # Debug builds load dev/index.native.js from Metro.
  export SKIP_BUNDLING=1
elif [[ -z "$EXPO_PUBLIC_SERVER_HOST" ]]; then
  echo "error: A release build needs EXPO_PUBLIC_SERVER_HOST; see docs/release.md" >&2
  exit 1
fi

# Expo modules require Expo's bundler command.
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', {paths: [require.resolve('expo/package.json')]})")"
export CLI_PATH
export BUNDLE_COMMAND=export:embed
export ENTRY_FILE="$PWD/index.js"
# A separate source map keeps the debug information out of the bytecode.
export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
