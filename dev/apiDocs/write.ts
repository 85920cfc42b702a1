import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { openApi } from './openApi';

const filepath = 'docs/openapi.json';

async function write() {
  await writeFile(filepath, await format(await openApi(), { ...(await resolveConfig(filepath)), filepath }));
}

void write();
