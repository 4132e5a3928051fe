#!/bin/bash
# Info.plist refuses plain HTTP. Only a Debug build's copy is opened up, for Metro and a local server.
set -e

if [[ "$CONFIGURATION" = Debug ]]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking true' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
