#!/usr/bin/env bash
# Runs the steps of an iOS and an Android release build that need neither platform's SDK.
set -euo pipefail
cd "$(dirname "$0")/../.."

export EXPO_NO_TELEMETRY=1 EXPO_OFFLINE=1 EXPO_PUBLIC_API_URL=https://api.peaberry.test
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT
# Metro's cache holds inlined EXPO_PUBLIC_* values, so a real build must not share it.
export TMPDIR=$output_directory

case "$(uname -sm)" in
  Darwin*) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  'Linux x86_64') hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
  *) hermesc= ;;
esac

npx expo-modules-autolinking verify

for platform in ios android; do
  bundle=$output_directory/$platform.js
  npx expo export:embed --platform "$platform" --dev false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map.json"

  node --print 'require(process.argv[1]).sources.join("\n")' "$bundle.map.json" >"$bundle.sources"
  if grep -E "^($PWD)?/(dev|e2e)/|/node_modules/react-native-web/" "$bundle.sources"; then
    echo "The $platform release bundle contains the development modules listed above." >&2
    exit 1
  fi

  if ! grep -q 'flex-row.:' "$bundle"; then
    echo "The $platform release bundle lacks NativeWind's compiled styles." >&2
    exit 1
  fi

  if [ -n "$hermesc" ]; then
    "$hermesc" -w -emit-binary -out "$bundle.hbc" "$bundle"
    bytecode_summary="$(wc -c <"$bundle.hbc") bytes of bytecode"
  else
    bytecode_summary="not compiled, because hermes-compiler has no binary for $(uname -sm)"
  fi

  node node_modules/react-native/scripts/generate-codegen-artifacts.js \
    --path . --targetPlatform "$platform" --outputPath "$output_directory" >/dev/null
  echo "$platform: $(wc -l <"$bundle.sources") modules, $bytecode_summary"
done
