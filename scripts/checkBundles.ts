// Checks the output of `expo export --source-maps` for size and for development code.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_SIZE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test|node_modules\/react-native-web)\//;

type Platform = 'ios' | 'android';
type Metadata = { fileMetadata: Record<Platform, { bundle: string }> };

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')) as Value;
}

function checkBundle(platform: Platform): void {
  const { bundle } = readJson<Metadata>('metadata.json').fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));

  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`${platform} source map must list /src/App.tsx relative to the project root`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle holds development code: ${developmentSources.join(', ')}`);
  }
  if (sizeBytes >= MAX_BUNDLE_SIZE_BYTES) {
    throw new Error(
      `${platform} bundle must be < ${MAX_BUNDLE_SIZE_BYTES} bytes, got ${sizeBytes}`,
    );
  }
  console.log(`${platform}: ${sizeBytes} bytes, ${sources.length} modules, none from dev/`);
}

checkBundle('ios');
checkBundle('android');
