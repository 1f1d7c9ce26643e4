import {fileURLToPath} from 'node:url';
import {build} from 'vite';
import createTemplateDatabase from '../../server/test/support/globalSetup.ts';

export default async function prepareRun() {
  await build({
    configFile: fileURLToPath(new URL('../../dev/vite.config.ts', import.meta.url)),
    logLevel: 'error',
  });
  return createTemplateDatabase();
}
