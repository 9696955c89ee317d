import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { unusedPhone } from '../../dev/drivers/client.js';
import { readListingsCsv } from '../../dev/loader/csv.js';
import { startServer } from '../support/server.js';
import { temporaryFolder } from '../support/storage.js';

const server = await startServer();
const staff = await server.staff();
const folder = temporaryFolder();
after(() => rmSync(folder, { recursive: true }));

const PLOT = {
  cityId: 'pune',
  locality: 'Baner',
  purpose: 'sale',
  type: 'plot',
  price: 8_500_000,
  areaSqft: 2400,
};
const HEADER = 'city,locality,purpose,type,price,areaSqft';

const view = (id) => staff.get(`/listings/${id}`);

function csvFile(content) {
  const file = path.join(folder, `${randomUUID()}.csv`);
  writeFileSync(file, content);
  return file;
}

test('a bare row is filled in, and a bad one is refused by the product’s rules', async () => {
  const faults = {
    price: 500,
    cityId: 'agra',
    lat: 28.6,
    commercial: true,
    status: 'draft',
    ownerId: randomUUID(),
  };
  const { ids, refused } = await server.nobody.post('/dev/listings', {
    items: [
      { ...PLOT, commercial: false, status: 'live' },
      ...Object.entries(faults).map(([name, value]) => ({
        ...PLOT,
        lat: 18.5,
        lng: 73.8,
        [name]: value,
      })),
    ],
  });
  assert.deepEqual(
    refused.map(({ index, fields }) => [ids[index], ...Object.keys(fields)]),
    Object.keys(faults).map((name) => [null, name]),
  );
  const plot = await view(ids[0]);
  assert.equal(plot.status, 'live');
  for (const name of ['title', 'description', 'address', 'lat', 'ownerName', 'verifiedAt'])
    assert.ok(plot[name], name);
  assert.equal(new Set(plot.photos).size, 3);
  for (const url of plot.photos) assert.ok((await server.nobody.get(url)).length > 10_000);
});

test('25 consecutive rows have 25 owners, however they are split into loads', async () => {
  const ids = await server.addListings(Array(10).fill(PLOT));
  while (ids.length < 25) ids.push(...(await server.addListings([PLOT])));
  const loaded = await Promise.all(ids.map(view));
  assert.equal(new Set(loaded.map(({ ownerId }) => ownerId)).size, 25);
});

test('the owner of a row’s number signs in and can edit it', async () => {
  const phone = unusedPhone();
  const [id] = await server.addListings([{ ...PLOT, ownerPhone: phone.slice(3) }]);
  const owner = await server.signIn({ phone });
  const photos = (await view(id)).photos.toReversed();
  assert.deepEqual((await owner.patch(`/listings/${id}`, { photos })).photos, photos);
});

test('a CSV reads the same as a spreadsheet saves it', () => {
  const saved =
    '\ufeffPlots in Pune\r\n\r\nCity;Locality;Purpose;Type;Price;Area (sq ft);Lat;Deposit\r\n' +
    '"Pune"; Baner ;SALE;Plot;8500000;2400;18,56;N/A\r\n;;;;;;;\r\n';
  for (const content of [saved, Buffer.from(saved.replaceAll(';', '\t'), 'utf16le')]) {
    assert.deepEqual(readListingsCsv(csvFile(content)), [
      { line: 4, listing: { ...PLOT, lat: 18.56 }, others: {} },
    ]);
  }
});

test('a CSV’s deposits and dates load as people write them', async () => {
  const cells = [
    'Nil,14/03/2027',
    'No deposit,14-Mar-27',
    'None,',
    '2 months,04/03/2027',
    'N/A,2027/3/14',
  ];
  const lines = cells.map((cell) => `pune,Baner,rent,shop,24k,400,${cell}`);
  const rows = readListingsCsv(csvFile([`${HEADER},deposit,available from`, ...lines].join('\n')));
  const items = rows.map(({ listing }) => listing);
  const { ids } = await server.nobody.post('/dev/listings', { items });
  const loaded = await Promise.all(ids.map(view));
  assert.deepEqual(
    loaded.map(({ deposit, availableFrom }) => [deposit, availableFrom]),
    [
      [0, '2027-03-14'],
      [0, '2027-03-14'],
      [null, null],
      [48_000, '2027-03-04'],
      [null, '2027-03-14'],
    ],
  );
});

test('a CSV that could be misread is refused with its cause', () => {
  for (const [content, cause] of [
    ['pune,Baner,sale,plot,8500000,2400', /needs a header row/],
    [`${HEADER},price\npune,Baner,sale,plot,8500000,2400,1`, /two columns give price/],
    [`${HEADER}\npune,Baner,sale,plot,85,00,000,2400`, /line 2 has more cells/],
    [
      `${HEADER},availableFrom\npune,Baner,sale,plot,85L,2400,03/14/2027`,
      /line 2 has the month first/,
    ],
    [
      Buffer.from(`${HEADER}\npune,Café Road,sale,plot,8500000,2400`, 'latin1'),
      /line 2 is not UTF-8/,
    ],
  ]) {
    assert.throws(() => readListingsCsv(csvFile(content)), cause);
  }
});

test('the command loads a CSV and names the lines that it refused', async () => {
  const file = csvFile(`${HEADER}\npune,Baner,sale,plot,85L,2400\npune,Baner,sale,plot,85L,12\n`);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(import.meta.dirname, '../../dev/load-csv.js'), file],
    { env: { PORT: new URL(server.url).port } },
  );
  assert.equal(
    stdout,
    'Loaded 1 listing and refused 1.\n\nareaSqft: Enter an area from 50 to 1,00,000 sq ft\n  1 line: 3\n',
  );
});
