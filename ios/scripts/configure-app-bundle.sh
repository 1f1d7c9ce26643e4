#!/bin/sh
# Xcode build phase: applies the settings that differ between builds to the built app.
set -eu

# The Firebase file is optional, so it cannot be a resource of the Xcode project.
firebase_file=GoogleService-Info.plist
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
rm -f "$resources_directory/$firebase_file"
if [ -f "$SRCROOT/$firebase_file" ]; then
  cp "$SRCROOT/$firebase_file" "$resources_directory/"
fi

# Cleartext HTTP is for Metro and the development server only.
if [ "$CONFIGURATION" = Release ]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
