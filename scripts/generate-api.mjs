// Generates server/openapi.json, and the app's types from it. With --check, it writes neither and
// fails when either is stale.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/schema.d.ts';
const CHECK_DIRECTORY = 'build/api-check';

function generateFiles(outputDirectory) {
  const openApiPath = path.resolve(outputDirectory, OPENAPI_PATH);
  const typesPath = path.resolve(outputDirectory, TYPES_PATH);
  fs.mkdirSync(path.dirname(openApiPath), { recursive: true });
  execFileSync('poetry', ['run', 'python', '-m', 'dev.export_openapi', openApiPath], {
    cwd: 'server',
    stdio: 'inherit',
  });
  execFileSync('openapi-typescript', [openApiPath, '--output', typesPath], { stdio: 'inherit' });
}

function checkFiles() {
  generateFiles(CHECK_DIRECTORY);
  for (const filePath of [OPENAPI_PATH, TYPES_PATH]) {
    const expectedContent = fs.readFileSync(path.join(CHECK_DIRECTORY, filePath));
    if (!fs.readFileSync(filePath).equals(expectedContent)) {
      console.error(`${filePath} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

if (parseArgs({ options: { check: { type: 'boolean' } } }).values.check) {
  checkFiles();
} else {
  generateFiles('.');
}
