import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';

const eta = new Eta({views: fileURLToPath(new URL('../templates', import.meta.url)), cache: true});

/** `name` is a path below templates/, without the extension. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
