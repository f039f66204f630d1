/**
 * Generates server/openapi.json from the server and the app's API types from that document.
 * With `--check`, writes nothing and fails if either file is stale.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import openapiTS, { astToString } from 'openapi-typescript';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/services/api/schema.generated.ts';
const TYPES_HEADER = `// Generated from ${DOCUMENT_PATH} by \`npm run generate:api\`. Do not edit.\n\n`;

async function generateFiles(): Promise<Map<string, string>> {
  const openApiDocument = execFileSync(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'evenday.openapi'],
    { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const types = astToString(await openapiTS(openApiDocument, { defaultNonNullable: false }));
  return new Map([
    [DOCUMENT_PATH, openApiDocument],
    [TYPES_PATH, TYPES_HEADER + types],
  ]);
}

async function main(): Promise<void> {
  const isCheck = process.argv.includes('--check');
  for (const [filePath, content] of await generateFiles()) {
    if (!isCheck) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
      console.error(`${filePath} is stale. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
