#!/bin/bash
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ "$CONFIGURATION" = Debug ]]; then
  # Metro serves a Debug build its JavaScript.
  export SKIP_BUNDLING=1
elif [[ "$PASSKEY_DOMAIN" = localhost ]]; then
  echo "warning: Passkeys need PASSKEY_DOMAIN in ios/Settings.local.xcconfig. See docs/phones.md."
fi

export PROJECT_ROOT="$SRCROOT/.."
# npm hoists React Native to the workspace root.
react_native="$("$NODE_BINARY" --print "path.dirname(require.resolve('react-native/package.json'))")"
"$react_native/scripts/react-native-xcode.sh"
