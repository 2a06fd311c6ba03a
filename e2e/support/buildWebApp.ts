import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORIES = ['src', 'dev', 'assets'];
const SOURCE_FILES = ['app.json', 'package-lock.json'];
const IGNORED_PATH = /^dev\/(dist|\.expo)\/|\.test\.tsx?$|^src\/api\/schema\.ts$/;
const HASH_PATH = 'dev/dist/sources.sha256';

/** Exports the dev entry point to dev/dist, unless that holds a build of the same sources. */
export default function buildWebApp(): void {
  const sourceHash = computeSourceHash();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) return;

  execFileSync(
    path.resolve('node_modules/.bin/expo'),
    ['export', '--platform=web', '--no-minify'],
    {
      cwd: 'dev',
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  writeFileSync(HASH_PATH, sourceHash);
}

function computeSourceHash(): string {
  const hash = createHash('sha256');
  for (const filePath of [...SOURCE_FILES, ...SOURCE_DIRECTORIES.flatMap(listSourceFiles)]) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((filePath) => !IGNORED_PATH.test(filePath))
    .sort();
}
