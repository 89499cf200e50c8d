#!/bin/sh
# Xcode build phase. react-native-config compiles the values of .env into the app, but it
# succeeds when the file or a value is missing.
set -eu

env_file="$SRCROOT/../.env"
key_pattern="^(export[[:space:]]+)?NPS_API_KEY[[:space:]]*=[[:space:]]*[\"']?[^\"'[:space:]]"
message="NPS_API_KEY is missing or empty in .env. Copy .env.template to .env and set it."

if grep -Eqs "$key_pattern" "$env_file"; then
  exit 0
fi

# The dev entry needs no key, so a Debug build continues.
if [ "$CONFIGURATION" = "Debug" ]; then
  echo "warning: $message" >&2
else
  echo "error: $message" >&2
  exit 1
fi
