// Writes server/openapi.json, then the app's types and field limits.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTypescript, { astToString } from 'openapi-typescript';

import { MOBILE_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from './paths';

interface JsonSchema {
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

const HEADER = '// Generated from server/openapi.json by `npm run api:generate`. Do not edit.\n';

function extractLimits(field: JsonSchema): object {
  const { minimum, maximum, maxLength, maxItems, items } = field.anyOf?.[0] ?? field;
  return { min: minimum, max: maximum, maxLength, maxItems, maxItemLength: items?.maxLength };
}

function formatLimits(schemas: Record<string, JsonSchema>): string {
  const blocks = Object.entries(schemas).flatMap(([schemaName, { properties = {} }]) => {
    const lines = Object.entries(properties)
      .map(([name, field]) => `    ${name}: ${JSON.stringify(extractLimits(field))},\n`)
      .filter((line) => !line.includes('{}'));
    const isEnvelope = 'updatedAt' in properties;
    return lines.length === 0 || isEnvelope ? [] : `  "${schemaName}": {\n${lines.join('')}  },\n`;
  });
  return `export const LIMITS = {\n${blocks.join('')}} as const;\n`;
}

async function generateApi(): Promise<void> {
  const document = execFileSync(PYTHON_PATH, ['-m', 'dev.print_openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  writeFileSync(path.join(SERVER_DIRECTORY, 'openapi.json'), document);

  const outputDirectory = path.join(MOBILE_DIRECTORY, 'src/types');
  const types = astToString(await openapiTypescript(document));
  const limits = formatLimits(JSON.parse(document).components.schemas);
  writeFileSync(path.join(outputDirectory, 'api.generated.ts'), HEADER + types);
  writeFileSync(path.join(outputDirectory, 'limits.generated.ts'), HEADER + limits);
}

void generateApi();
