#!/bin/sh
# Xcode build phase: fails a release build whose API_URL is missing or not https.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
# As in react-native-config, the last assignment wins.
assignment=$(grep -Es '^(export +)?API_URL *=' "$env_file" | tail -n 1)
if ! echo "$assignment" | grep -Eq "API_URL *= *[\"']?https://[^\"']"; then
  echo "error: A release build requires API_URL=https://... in $env_file. See docs/phone-builds.md."
  exit 1
fi
