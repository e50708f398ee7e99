#!/bin/sh
# Xcode build phase. react-native-config builds successfully without API_URL.
set -eu

if [ "$CONFIGURATION" != "Release" ]; then
  exit 0
fi

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"

if ! grep -Eqs "^(export +)?API_URL *= *[\"']?https://" "$env_file"; then
  echo "error: A release build requires an https:// API_URL in $env_file." >&2
  exit 1
fi
