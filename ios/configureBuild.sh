#!/bin/sh
# An Xcode build phase. It completes the built app with the settings that the project file cannot hold.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
firebase_plist="$SRCROOT/GoogleService-Info.plist"

plutil -replace CFBundleShortVersionString -string "$(plutil -extract version raw -o - "$SRCROOT/../package.json")" "$info_plist"
plutil -replace CFBundleVersion -string "${ROLLCALL_BUILD_NUMBER:-1}" "$info_plist"

if [ -f "$firebase_plist" ]; then
    cp "$firebase_plist" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

if [ "$CONFIGURATION" = Release ]; then
    if ! echo "${ROLLCALL_API_HOST:-}" | grep -Eqx '[a-z0-9.-]+'; then
        echo "error: ROLLCALL_API_HOST must be a lowercase host name without scheme, port or path, received '${ROLLCALL_API_HOST:-}'. See docs/release.md."
        exit 1
    fi
    # Only a debug build uses cleartext, to reach Metro and the development server.
    plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$info_plist"
fi
