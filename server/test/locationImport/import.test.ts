import {describe, expect, test} from 'vitest';
import {
  importLocations,
  MAX_IMPORT_BYTES,
  previewImport,
} from '../../src/modules/locationImport/service.ts';
import {courts, locations} from '../../src/modules/locations/tables.ts';
import {createLocation, createPlayer, moveNorth, SARPHATIPARK} from '../support/factories.ts';
import {useTestServer} from '../support/useTestServer.ts';

const CSV =
  'name,address,postcode,city,lat,lon,courts,surface\nDe Leie,Zuiderlaan 5,9000,Gent,51.0472,3.6893,16,gravel\n';
const EXPECTED_LOCATION = {
  name: 'De Leie',
  address: 'Zuiderlaan 5',
  postcode: '9000',
  city: 'Gent',
  countryCode: 'BE',
  lat: 51.0472,
  lon: 3.6893,
  courtCount: 16,
  surface: 'gravel',
  isClub: false,
};

const server = await useTestServer();

const previewFile = (content: string | Buffer) =>
  previewImport(server.database, {bytes: Buffer.from(content)});
const previewFirstRow = async (content: string) => (await previewFile(content)).rows[0];
const listOutcomes = async (content: string) =>
  (await previewFile(content)).rows.map(row => row.outcome);
const importFile = (content: string, sourceCredit?: string) =>
  server.database.transaction(transaction =>
    importLocations(transaction, {bytes: Buffer.from(content), sourceCredit}, server.clock.now()),
  );

/** One row per offset, in meters north of Sarphatipark. */
function createCsvAtOffsets(offsets: number[]): string {
  const positions = offsets.map(meters => moveNorth(SARPHATIPARK, meters));
  return ['lat,lon', ...positions.map(({lat, lon}) => `${lat},${lon}`)].join('\n');
}

describe('importing', () => {
  test('a preview saves nothing', async () => {
    await previewFile(CSV);
    expect(await server.database.$count(locations)).toBe(0);
  });

  test('an import creates the location and its courts', async () => {
    await importFile(CSV);
    expect(await server.database.select().from(locations)).toMatchObject([EXPECTED_LOCATION]);
    expect(await server.database.$count(courts)).toBe(16);
  });

  test('an imported location is searchable and shows its credit', async () => {
    await importFile(CSV, 'Stad Gent');
    const {api} = await createPlayer(server);
    const [{id}] = (await api.get('/locations/search?query=leie')).body.items;
    expect((await api.get(`/locations/${id}`)).body.sourceCredit).toBe('Stad Gent');
  });

  test('importing twice adds nothing', async () => {
    const content = createCsvAtOffsets([0, 45, 90, 135, 180, 900]);
    await importFile(content);
    expect((await importFile(content)).counts).toMatchObject({created: 0, duplicate: 6});
  });

  test('concurrent imports of one file create each location once', async () => {
    await Promise.all([importFile(CSV), importFile(CSV)]);
    expect(await server.database.$count(locations)).toBe(1);
  });

  test('a hidden location is not imported again', async () => {
    await createLocation(server, {status: 'hidden'});
    expect(await listOutcomes(createCsvAtOffsets([40]))).toEqual(['duplicate']);
  });

  test('an invalid row does not stop the others', async () => {
    expect((await importFile(`${CSV}Nowhere,,,,north,east`)).counts).toMatchObject({
      created: 1,
      invalid: 1,
    });
  });

  test.each(['<script>alert(1)</script>', '=1+1', "x'); --"])(
    'the name %s is stored as text',
    async name => {
      await importFile(CSV.replace('De Leie', name));
      expect(await server.database.select().from(locations)).toMatchObject([{name}]);
    },
  );
});

describe('merging', () => {
  test('pitches within 50 m become one location with several courts', async () => {
    expect((await previewFile(createCsvAtOffsets([0, 49, 101]))).rows).toMatchObject([
      {outcome: 'created', location: {courtCount: 2}},
      {outcome: 'merged', reason: 'Part of the location of row 2.'},
      {outcome: 'created', location: {courtCount: 1}},
    ]);
  });

  test('a row of pitches is one location in any order', async () => {
    expect(await listOutcomes(createCsvAtOffsets([0, 80, 40]))).toEqual([
      'created',
      'merged',
      'merged',
    ]);
  });

  test('a location has at most 50 courts', async () => {
    const row = await previewFirstRow(createCsvAtOffsets(Array(60).fill(0)));
    expect(row?.location?.courtCount).toBe(50);
  });

  test('a named pitch names the location', async () => {
    const row = await previewFirstRow('name,lat,lon\n,51.0472,3.6893\nDe Leie,51.0473,3.6893');
    expect(row?.location?.name).toBe('De Leie');
  });
});

describe('missing values', () => {
  test('the street fills the name', async () => {
    expect((await previewFirstRow(CSV.replace('De Leie', '')))?.location?.name).toBe(
      'Zuiderlaan 5',
    );
  });

  test('the nearest locality fills the rest, in the local language', async () => {
    expect((await previewFirstRow('lat,lon\n50.6337,5.5675'))?.location).toMatchObject({
      name: 'Liège',
      city: 'Liège',
      postcode: '4000',
      countryCode: 'BE',
    });
  });

  test.each([
    ['Baarle-Nassau', 'NL'],
    ['Baarle-Hertog', 'BE'],
  ])('at the border, the city %s gives the country %s', async (city, countryCode) => {
    expect(
      (await previewFirstRow(`city,lat,lon\n${city},51.444,4.929`))?.location?.countryCode,
    ).toBe(countryCode);
  });
});

describe('CSV as a spreadsheet saves it', () => {
  test.each([
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['quoted decimal commas', CSV.replace('51.0472,3.6893', '"51,0472","3,6893"')],
    ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
    [
      'other header case and names',
      CSV.replace('name,address', 'NAAM, Adres ').replace('lat,lon', 'Latitude,Longitude'),
    ],
    ['empty rows', CSV.replaceAll('\n', '\n\n,,,,,,,\n')],
    ['a title row', `Pétanque in Gent; 2027\n\n${CSV}`],
  ])('%s give the same location', async (_, content) => {
    expect((await previewFile(content)).rows.map(row => row.location)).toEqual([EXPECTED_LOCATION]);
  });

  test('rows are numbered as in the spreadsheet', async () => {
    const content = 'Title\n\nname,lat,lon\n"Two\nlines",51.05,3.7\n,,\nLast,51.2,4.4';
    expect((await previewFile(content)).rows.map(row => row.rowNumber)).toEqual([4, 6]);
  });

  test.each([
    ['51.0472', '', 'lat: Is missing'],
    ['51.0472', '51°02′', 'lat "51°02′": Must be decimal degrees'],
    ['51.0472,3.6893', '3.6893,51.0472', 'swapped'],
    ['51.0472,3.6893', '51,0472,3,6893', 'It has 10 values, but the header has 8'],
    [',16,', ',1.5,', 'courtCount "1.5": Must be a whole number'],
    ['9000', '90', 'postcode "90"'],
    ['De Leie', 'De\u0000Leie', 'control characters'],
  ])('replacing %s with %j names the row and the cause', async (text, replacement, reason) => {
    expect(await previewFirstRow(CSV.replace(text, replacement))).toEqual({
      rowNumber: 2,
      outcome: 'invalid',
      reason: expect.stringContaining(reason),
    });
  });
});

describe('GeoJSON from OpenStreetMap', () => {
  const POINT = {type: 'Point', coordinates: [3.6893, 51.0472]};
  const createGeoJson = (geometry: object | null, properties: object = {}) =>
    JSON.stringify({
      type: 'FeatureCollection',
      features: [{type: 'Feature', id: 'way/1', geometry, properties}],
    });

  test('tags give the name, address and surface', async () => {
    const tags = {
      name: 'De Leie',
      sport: 'boules',
      surface: 'fine_gravel',
      'addr:street': 'Zuiderlaan',
      'addr:housenumber': 5,
      'addr:postcode': '9000',
      'addr:city': 'Gent',
    };
    expect((await previewFirstRow(createGeoJson(POINT, tags)))?.location).toEqual({
      ...EXPECTED_LOCATION,
      courtCount: 1,
    });
  });

  test('a polygon is placed at its centre', async () => {
    const ring = [
      [3.7, 51],
      [3.7002, 51],
      [3.7002, 51.0002],
      [3.7, 51.0002],
      [3.7, 51],
    ];
    const row = await previewFirstRow(createGeoJson({type: 'Polygon', coordinates: [ring]}));
    expect(row?.location).toMatchObject({lat: 51.0001, lon: 3.7001});
  });

  test('the credit defaults to OpenStreetMap', async () => {
    expect((await previewFile(createGeoJson(POINT))).sourceCredit).toBe(
      '© OpenStreetMap contributors',
    );
  });

  test.each([{access: 'private'}, {sport: 'tennis'}])('%j is skipped', async tags => {
    expect(await listOutcomes(createGeoJson(POINT, tags))).toEqual(['skipped']);
  });

  test('a feature without a geometry is invalid', async () => {
    expect(await listOutcomes(createGeoJson(null))).toEqual(['invalid']);
  });
});

test.each([
  ['an empty file', '', '"lat" and "lon"'],
  ['a header alone', 'lat,lon', 'no rows'],
  ['Windows-1252', Buffer.from('name,lat,lon\nLiège,50.6,5.5', 'latin1'), 'CSV UTF-8'],
  ['an unclosed quote', `${CSV}"Open,51,4`, 'Row 3'],
  ['truncated JSON', '{"features": [', 'not valid JSON'],
  ['JSON that is not GeoJSON', '{"elements": []}', 'FeatureCollection'],
  ['50,001 rows', `lat,lon\n${'51,4\n'.repeat(50_001)}`, '50,000 rows'],
  ['more than 10 MiB', Buffer.alloc(MAX_IMPORT_BYTES + 1), '10 MiB'],
])('%s is refused with its cause', async (_, content, message) => {
  await expect(previewFile(content)).rejects.toThrow(message);
});
