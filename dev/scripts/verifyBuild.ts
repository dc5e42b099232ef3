import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Fails `npm run build` when the export holds development code or exceeds its size budget.

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_MB = 5.2;
const MAX_TOTAL_MB = 9;

function readOutputJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

function measureMegabytes(files: string[]): number {
  const sizes = [...new Set(files)].map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return sizes.reduce((total, size) => total + size, 0) / 1e6;
}

function verifyPlatform(platform: string, { bundle, assets }: PlatformFiles): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  assert(sources.includes('/registerApp.tsx'), `The ${platform} source map lacks /registerApp.tsx`);
  const devSources = sources.filter((source) => /^\/(dev|e2e)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle includes ${devSources.join(', ')}`);

  const bytecodeMb = measureMegabytes([bundle]);
  const totalMb = bytecodeMb + measureMegabytes(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${bytecodeMb.toFixed(2)} MB bytecode, ${totalMb.toFixed(2)} MB with assets`,
  );
  assert(bytecodeMb <= MAX_BYTECODE_MB, `The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  assert(totalMb <= MAX_TOTAL_MB, `The ${platform} export exceeds ${MAX_TOTAL_MB} MB`);
}

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformFiles> }>(
  'metadata.json',
);
for (const [platform, files] of Object.entries(fileMetadata)) verifyPlatform(platform, files);
