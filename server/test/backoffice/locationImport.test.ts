import {expect, test} from 'vitest';
import {locations} from '../../src/modules/locations/tables.ts';
import {auditEntries, importUploads} from '../../src/modules/operators/tables.ts';
import {deleteExpiredUploads} from '../../src/modules/operators/uploadService.ts';
import {signInOperator} from '../support/backofficeClient.ts';
import {useTestServer} from '../support/useTestServer.ts';

const server = await useTestServer();
const CSV = [
  'name,lat,lon',
  '<script>alert(1)</script>,52.3543,4.8965',
  ',52.3544,4.8965',
  '=1+1,51.0472,3.6893',
  'Nowhere,north,4',
].join('\n');

async function uploadFile(content: Buffer | string, fields: Record<string, string> = {}) {
  const operator = await signInOperator(server);
  const response = await operator.upload(
    '/import',
    {sourceCredit: 'City of Ghent', ...fields},
    'courts.csv',
    content,
  );
  const confirmPath = /\/import\/[\w-]+\/confirm/.exec(response.text)?.[0];
  return {operator, response, confirmImport: () => operator.submit(confirmPath)};
}

test("the preview shows each row's outcome and saves nothing", async () => {
  const {response} = await uploadFile(CSV);
  expect(response.text).toMatch(
    /Row 2<.*>New<.*Row 3<.*>Merged<.*Row 4<.*>New<.*Row 5<.*>Invalid</s,
  );
  expect(await server.database.$count(locations)).toBe(0);
});

test('names from the file stay text in the preview', async () => {
  const {text} = (await uploadFile(CSV)).response;
  expect(text).toContain('<strong>=1+1</strong>');
  expect(text).not.toContain('<script');
});

test('confirming saves the locations with their credit, and an audit entry', async () => {
  await (await uploadFile(CSV)).confirmImport();
  expect(await server.database.select().from(locations)).toMatchObject(
    Array(2).fill({sourceCredit: 'City of Ghent'}),
  );
  expect(await server.database.select().from(auditEntries)).toMatchObject([
    {subjectId: 'courts.csv', detail: '2 created, 1 merged, 0 duplicate, 0 skipped, 1 invalid'},
  ]);
});

test('of two concurrent confirmations, one imports', async () => {
  const {confirmImport} = await uploadFile(CSV);
  const responses = await Promise.all([confirmImport(), confirmImport()]);
  expect(responses.map(({status}) => status).sort()).toEqual([200, 404]);
});

test('an unusable file gives the form again, with the cause and the credit', async () => {
  const {response} = await uploadFile('name,city\nPark,Gent');
  expect(response.status).toBe(422);
  expect(response.text).toMatch(/value="City of Ghent".*role="alert">[^<]*lat/s);
});

test('a file over 10 MiB is refused with the limit, and the credit is kept', async () => {
  const {response} = await uploadFile(Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));
  expect(response.status).toBe(413);
  expect(response.text).toMatch(/value="City of Ghent".*larger than 10 MiB/s);
});

test('a file of exactly 10 MiB is accepted', async () => {
  const content =
    '{"type":"FeatureCollection","features":[{"type":"Feature","geometry":{"type":"Point","coordinates":[4.9,52.35]},"properties":{}}]}';
  expect((await uploadFile(content.padEnd(10 * 1024 * 1024))).response.status).toBe(200);
});

test('an upload needs the CSRF token', async () => {
  expect((await uploadFile(CSV, {csrfToken: 'wrong'})).response.status).toBe(403);
});

test('an unconfirmed upload is deleted after two hours', async () => {
  await uploadFile(CSV);
  server.clock.advance({hours: 2});
  await deleteExpiredUploads(server.context);
  expect(await server.database.$count(importUploads)).toBe(0);
});

test('a second confirmation returns to the form with the cause', async () => {
  const {confirmImport} = await uploadFile(CSV);
  await confirmImport();
  expect((await confirmImport()).text).toMatch(/type="file".*This upload was already imported/s);
});

test('Overview offers the import until the map has a location', async () => {
  const {operator, confirmImport} = await uploadFile(CSV);
  expect((await operator.get('/')).text).toContain('The map is still empty');
  await confirmImport();
  expect((await operator.get('/')).text).not.toContain('The map is still empty');
});
