import {writeFileSync} from 'node:fs';
import {createOpenApiDocument} from '../src/http/openApi.ts';
import {serverModules} from '../src/modules/index.ts';

const document = createOpenApiDocument(serverModules);
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
