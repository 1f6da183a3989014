import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { extractEndpointTypes } from './extract-endpoint-types';

const outputUrl = new URL('../src/http/endpoint-types.generated.json', import.meta.url);

const json = JSON.stringify(await extractEndpointTypes());
const formatOptions = { ...(await resolveConfig(outputUrl)), parser: 'json' };
await writeFile(outputUrl, await format(json, formatOptions));
