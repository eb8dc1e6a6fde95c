#!/bin/bash
# Xcode build phase. Only debug builds may use cleartext HTTP, to reach Metro and the local server.
set -e

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [[ "$CONFIGURATION" != *Debug* ]]; then
  /usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" "$info_plist"
fi
