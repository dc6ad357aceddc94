#!/usr/bin/env bash
# Regenerates the API code and fails if that changed it.
set -euo pipefail
cd "$(dirname "$0")/../.."

generated_files=(server/api/api.gen.go services/api/generated.ts)
previous_checksums=$(cksum "${generated_files[@]}")
npm run --silent generate

if [ "$(cksum "${generated_files[@]}")" != "$previous_checksums" ]; then
  echo "Generated code did not match server/api/openapi.yaml. Commit ${generated_files[*]}." >&2
  exit 1
fi
