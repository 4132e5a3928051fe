import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { loggedImports, readingsToCsv } from '@protocol/core/meter-files';
import { countSensorValues } from '@protocol/core/sensor';
import { describe, expect, onTestFinished, test } from 'vitest';
import { previewImport, storeImport, undoImport } from '../app/src/readings/importReadings';
import { serverForFile } from '../server/test/support/serverForFile';
import { testDevice } from './support/testDevice';

const server = serverForFile();
const RANGE = { from: '2020-01-01', to: '2020-12-31' };
const FILE = 'Date,Glucose (mg/dL),Ketones\n2020-03-01T07:00,137,1.2\n2020-03-01T07:00,91,\n2020-03-02T07:00,137,';

const series = (heading, count, minutes) => {
  const timeOf = (place) => new Date(Date.UTC(2020, 0, 1, 0, place * minutes)).toISOString().slice(0, 16);
  const rows = Array.from({ length: count }, (_, place) => `${timeOf(place)},${85 + ((place * 7) % 60)}`);
  return [`Date,${heading} (mg/dL)`, ...rows].join('\n');
};

/** It syncs only when told to. */
const phoneOf = async ({ grant }) => {
  const link = { isUp: true };
  const send = (...request) => (link.isUp ? fetch(...request) : Promise.reject(new TypeError('offline')));
  const device = testDevice({ serverUrl: server.url, send });
  const { replica } = device;
  await device.session.signIn(grant);
  onTestFinished(() => device.syncLoop.stop());
  const preview = (text = FILE, { name = 'meter.csv', ...options } = {}) =>
    previewImport(replica, { name, sheets: [{ name: '', text }] }, { timezone: 'America/New_York', ...options });
  const phone = {
    storage: device.storage,
    replica,
    preview,
    change: async (from, changes) => {
      const reading = (await phone.readings()).find(({ value }) => value === from);
      await (changes ? replica.edit('readings', reading, changes) : replica.remove('readings', reading.id));
    },
    sync: async () => {
      link.isUp = true;
      expect(await device.syncLoop.syncNow()).toBe(true);
      link.isUp = false;
    },
    add: async (text = FILE, options = {}, onProgress = undefined) => {
      const about = { id: randomUUID(), importedAt: new Date().toISOString() };
      await storeImport(replica, await preview(text, options), about, onProgress);
    },
    imports: async () => loggedImports(await replica.range('imports')),
    readings: () => replica.range('readings', RANGE),
    values: async () => (await phone.readings()).map(({ value }) => value).sort((a, b) => a - b),
    sensorCount: async () => countSensorValues(await replica.range('sensor-days', RANGE)),
  };
  await phone.sync();
  return phone;
};

const twoPhones = async () => {
  const patient = await server.signIn();
  const phones = [await phoneOf(patient), await phoneOf(patient)];
  const syncAll = async () => {
    for (const phone of [...phones, phones[0]]) await phone.sync();
  };
  return { patient, first: phones[0], second: phones[1], syncAll };
};

test('an import cut short by a full disk can be finished without duplicates, and undone', async () => {
  const phone = await phoneOf(await server.signIn());
  const file = series('Glucose', 1200, 60);
  await expect(phone.add(file, {}, () => void (phone.storage.failWrites = true))).rejects.toThrow();
  phone.storage.failWrites = false;
  const { duplicates, fresh } = await phone.preview(file);
  expect([duplicates.length, fresh.length]).toEqual([500, 700]);

  await phone.add(file);
  expect((await phone.preview(file)).fresh).toEqual([]);
  await undoImport(phone.replica, (await phone.imports())[0]);
  expect(await phone.readings()).toHaveLength(500);
});

test.each([
  ['without offsets', FILE],
  ['in UTC', FILE.replaceAll(':00,', ':00Z,')],
])('a file %s adds nothing in another zone, not even what was deleted or corrected', async (_kind, file) => {
  const { first, second, syncAll } = await twoPhones();
  await first.add(file);
  const readings = await first.readings();
  const [mistyped, unwanted] = [91, 1.2].map((value) => readings.find((reading) => reading.value === value));
  await first.replica.edit('readings', mistyped, { ...mistyped, value: 97 });
  await first.replica.remove('readings', unwanted.id);
  await syncAll();

  const again = await second.preview(file, { timezone: 'America/Chicago' });
  expect(again.fresh).toEqual([]);
  expect(again.removed.map(({ value }) => value)).toEqual([91, 1.2]);
  expect(JSON.stringify(await second.replica.range('imports'))).not.toContain('1.2,');
});

test("a typed 5.6 mmol/L is the file's 100 mg/dL", async () => {
  const phone = await phoneOf(await server.signIn());
  const measuredAt = '2020-03-01T07:00:00-05:00';
  await phone.replica.save('readings', { id: 'typed', type: 'glucose', value: 5.6, unit: 'mmol/L', measuredAt });
  expect((await phone.preview('Date,Glucose\n2020-03-01 07:00:20,100')).fresh).toEqual([]);
});

test('any import can be undone from another phone, and can then be imported again', async () => {
  const { patient, first, second, syncAll } = await twoPhones();
  await first.add();
  // Another reading at the time of one that is held, which is no copy of it.
  await first.add('Date,Glucose\n2020-03-02T07:00,80');
  await syncAll();
  const [, older] = await second.imports();
  expect(older).toMatchObject({ readingCount: 4, range: { from: '2020-03-01', to: '2020-03-02' } });
  await undoImport(second.replica, older);
  await syncAll();
  expect(await first.values()).toEqual([80]);
  expect(await patient.records.row('imports', older.parts[0].id)).toMatchObject({ data: null });

  await first.add();
  await syncAll();
  expect(await second.values()).toEqual([1.2, 80, 91, 137, 137]);
});

test.each(['first', 'second'])(
  'a file imported on two phones is held once, and the %s can undo it all',
  async (who) => {
    const { patient, syncAll, ...phones } = await twoPhones();
    for (const phone of Object.values(phones)) {
      await phone.add();
      await phone.add(series('Sensor glucose', 600, 5));
    }
    await syncAll();
    expect(await patient.records.all('readings')).toHaveLength(4);
    expect([await phones.second.values(), await phones.second.sensorCount()]).toEqual([[1.2, 91, 137, 137], 600]);

    const imports = await phones[who].imports();
    expect(imports).toMatchObject([{ sensorCount: 600 }, { readingCount: 4 }]);
    for (const logged of imports) await undoImport(phones[who].replica, logged);
    await syncAll();
    for (const collection of ['readings', 'sensor-days', 'imports']) {
      expect(await patient.records.all(collection)).toEqual([]);
    }
    expect((await phones.first.preview()).fresh).toHaveLength(4);
  },
);

test.each([
  ['without offsets', FILE],
  ['in UTC, near midnight', FILE.replaceAll('07:00,', '05:30Z,')],
])('a file %s, imported in two zones before a sync, is held once and undone at once', async (_kind, file) => {
  const { first, second, syncAll } = await twoPhones();
  await first.add(file);
  await second.add(file, { timezone: 'America/Chicago' });
  await syncAll();
  for (const phone of [first, second]) expect(await phone.values()).toEqual([1.2, 91, 137, 137]);
  expect((await second.preview(file, { timezone: 'America/Chicago' })).fresh).toEqual([]);
  await undoImport(second.replica, (await second.imports())[0]);
  await syncAll();
  expect([await first.values(), await first.imports()]).toEqual([[], []]);
});

test.each(['first', 'second'])('a correction on the %s of two importing phones leaves one reading', async (who) => {
  const { syncAll, ...phones } = await twoPhones();
  await phones.first.add();
  await phones.second.add(FILE, { timezone: 'America/Chicago' });
  const mistyped = (await phones[who].readings()).find(({ value }) => value === 91);
  await phones[who].replica.edit('readings', mistyped, { ...mistyped, value: 97 });
  await syncAll();
  for (const phone of [phones.first, phones.second]) expect(await phone.values()).toEqual([1.2, 97, 137, 137]);
});

test('a reading that another phone typed and sent is not imported beside it', async () => {
  const { first, second, syncAll } = await twoPhones();
  const measuredAt = '2020-03-01T07:00:00-05:00';
  await first.replica.save('readings', { id: 'typed', type: 'glucose', value: 5.6, unit: 'mmol/L', measuredAt });
  await second.add('Date,Glucose\n2020-03-01 07:00:20,100');
  await syncAll();
  expect(await second.values()).toEqual([5.6]);
});

describe.each([
  ['first', 'second'],
  ['second', 'first'],
])('when the %s phone syncs ahead of the %s', (ahead, behind) => {
  const ROW = 'Date,Glucose,Notes\n2020-03-01 07:00:20,100,From the meter';
  const SHEET = 'Date,Glucose AM,Glucose PM\n2020-03-01,92,92\n2020-03-02,95,104';
  const USUAL = { times: { am: '07:00', pm: '19:00' } };
  const typed = { id: 'typed', type: 'glucose', value: 5.6, unit: 'mmol/L', measuredAt: '2020-03-01T07:00:00-05:00' };
  const begin = async () => {
    const phones = await twoPhones();
    const agreed = async () => {
      for (const name of [ahead, behind, ahead]) await phones[name].sync();
      expect(new Set(await phones.first.readings())).toEqual(new Set(await phones.second.readings()));
      return phones.first.readings();
    };
    const values = async () => (await agreed()) && phones.first.values();
    return { ...phones, agreed, values };
  };

  test('a typed reading stands for its imported copy, with both notes, and outlives the undo', async () => {
    const { first, second, agreed } = await begin();
    await first.replica.save('readings', { ...typed, note: 'Dizzy' });
    await second.add(ROW);
    await second.change(100, { note: 'Cold hands' });
    expect(await agreed()).toMatchObject([{ ...typed, note: 'Dizzy; Cold hands' }]);
    await undoImport(second.replica, (await second.imports())[0]);
    expect(await agreed()).toMatchObject([typed]);
  });

  test('a note that is added to a copy that has since been replaced reaches the typed reading', async () => {
    const { first, second, agreed } = await begin();
    await second.add(ROW);
    await second.sync();
    await second.change(100, { note: 'Cold hands' });
    await first.replica.save('readings', typed);
    expect(await agreed()).toMatchObject([{ ...typed, note: 'Cold hands' }]);
  });

  test('notes that are too long to join keep both readings', async () => {
    const { first, second, agreed } = await begin();
    await first.replica.save('readings', { ...typed, note: 'a'.repeat(300) });
    await second.add(ROW);
    await second.change(100, { note: 'b'.repeat(300) });
    expect((await agreed()).map(({ note }) => note.length)).toEqual([300, 300]);
  });

  test('two typed readings are never joined', async () => {
    const { first, second, values } = await begin();
    await first.add();
    await first.replica.save('readings', typed);
    await second.replica.save('readings', { ...typed, id: 'again' });
    expect(await values()).toEqual([1.2, 5.6, 5.6, 91, 137, 137]);
  });

  test('two corrections of one row are joined, and the later value stands', async () => {
    const { first, second, agreed } = await begin();
    for (const phone of [first, second]) await phone.add(ROW);
    await first.change(100, { value: 107, context: 'fasting', note: 'Dizzy' });
    await setTimeout(50);
    await second.change(100, { value: 108 });
    expect(await agreed()).toMatchObject([{ value: 108, context: 'fasting', note: 'Dizzy' }]);
  });

  test.each([
    ['before either syncs', []],
    ['after its own sync', ['first']],
    ["after the other's sync", ['second']],
  ])('a row that one phone deletes %s is gone on both', async (_when, synced) => {
    const { values, ...phones } = await begin();
    await phones.first.add();
    await phones.second.add(FILE, { timezone: 'America/Chicago' });
    for (const name of synced) await phones[name].sync();
    await phones.first.change(91, null);
    expect(await values()).toEqual([1.2, 137, 137]);
    expect((await phones.second.preview()).fresh).toEqual([]);
  });

  test("an import that is undone before any sync takes nothing from the other phone's", async () => {
    const { first, second, values } = await begin();
    for (const phone of [first, second]) await phone.add();
    await undoImport(first.replica, (await first.imports())[0]);
    expect(await values()).toEqual([1.2, 91, 137, 137]);
  });

  test.each([
    ['08:15', '21:00'],
    ['11:45', '13:00'],
  ])('a sheet that the other phone timed at %s and %s is held once, and undone at once', async (am, pm) => {
    const { first, second, values } = await begin();
    await first.add(SHEET, USUAL);
    await second.add(SHEET, { times: { am, pm } });
    await second.change(104, null);
    expect(await values()).toEqual([92, 92, 95]);
    expect((await first.preview(SHEET, { times: { am: '01:00', pm: '23:59' } })).fresh).toEqual([]);
    await undoImport(first.replica, (await first.imports())[0]);
    expect([await values(), await second.imports()]).toEqual([[], []]);
  });

  test('a typed reading stands for the row of a sheet with no times', async () => {
    const { first, second, values } = await begin();
    await first.replica.save('readings', { ...typed, value: 5.1, measuredAt: '2020-03-01T08:40:00-05:00' });
    await second.add(SHEET, USUAL);
    expect(await values()).toEqual([5.1, 92, 95, 104]);
  });

  test("an evening's value that equals the morning's is kept, in another sheet or added to the same", async () => {
    const { first, second, values } = await begin();
    await first.add('Date,Glucose AM,Glucose PM\n2020-03-01,92,', USUAL);
    await second.add('Date,Glucose\n2020-03-01,92', { name: 'noon.csv', times: { '': '13:00' } });
    expect(await values()).toEqual([92, 92]);
    await first.add(SHEET, USUAL);
    expect(await values()).toEqual([92, 92, 92, 95, 104]);
  });
});

test.each([
  ['before either import', 0],
  ['between the two', 1],
  ['after both', 2],
])(
  'a restore to %s loses no reading that was joined, or undone and imported again',
  async (_when, moment) => {
    const { patient, first, second, syncAll } = await twoPhones();
    const { db } = server.services;
    const { owner } = patient.records;
    const backUp = () => db.selectFrom('records').selectAll().where('owner', '=', owner).execute();
    const file = series('Glucose', 1100, 60);
    const backups = [await backUp()];
    for (const phone of [first, second]) await phone.add(file);
    await first.sync();
    backups.push(await backUp());
    await syncAll();
    backups.push(await backUp());
    if (moment === 1) {
      await undoImport(first.replica, (await first.imports())[0]);
      await first.add(file);
      await syncAll();
    }

    await db.deleteFrom('records').where('owner', '=', owner).execute();
    await db.insertInto('records').values(backups[moment]).execute();
    await db.updateTable('feeds').set({ epoch: 'restored' }).where('owner', '=', owner).execute();
    await syncAll();
    expect(await patient.records.all('readings')).toHaveLength(1100);
    expect(await second.readings()).toHaveLength(1100);
  },
  60_000,
);

test("the app's own export adds nothing, in either unit and another zone", async () => {
  const phone = await phoneOf(await server.signIn());
  const levels = [
    ...Array.from({ length: 581 }, (_, step) => ({ value: 20 + step, unit: 'mg/dL' })),
    ...Array.from({ length: 461 }, (_, step) => ({ value: (110 + step * 7) / 100, unit: 'mmol/L' })),
  ];
  const saves = levels.map((level, hour) => {
    const measuredAt = new Date(Date.UTC(2020, 1, 1, hour)).toISOString();
    return { collection: 'readings', save: { id: `r${hour}`, type: 'glucose', measuredAt, ...level } };
  });
  await phone.replica.commit(saves);
  for (const unit of ['mg/dL', 'mmol/L', undefined]) {
    const again = await phone.preview(readingsToCsv(await phone.readings(), unit), { timezone: 'Asia/Tokyo' });
    expect([again.fresh, again.skipped, again.duplicates.length]).toEqual([[], [], levels.length]);
  }
});

test('a file that is undone and imported again before a sync is kept', async () => {
  const patient = await server.signIn();
  const phone = await phoneOf(patient);
  await phone.add();
  await phone.sync();
  await undoImport(phone.replica, (await phone.imports())[0]);
  await phone.add();
  await phone.sync();
  expect(await patient.records.all('readings')).toHaveLength(4);
});

test('a correction made before the sync is kept, though another phone sent the same file', async () => {
  const { patient, first, second, syncAll } = await twoPhones();
  await second.add();
  const reading = (await second.readings()).find(({ value }) => value === 91);
  await second.replica.edit('readings', reading, { ...reading, note: 'Cold hands' });
  await first.add();
  await syncAll();
  expect(await patient.records.get('readings', reading.id)).toMatchObject({ note: 'Cold hands' });
});

test('a sheet with no times adds nothing when another phone is given other times', async () => {
  const { first, second, syncAll } = await twoPhones();
  const sheet = 'Date,Glucose AM,Glucose PM\n2020-03-01,92,92\n2020-03-02,95,';
  await first.add(sheet, { times: { am: '07:00', pm: '19:00' } });
  await syncAll();
  const again = await second.preview(`${sheet}95`, { times: { am: '08:15', pm: '21:00' } });
  expect(again.fresh).toMatchObject([{ value: 95, measuredAt: '2020-03-02T21:00:00-05:00' }]);
});

test('an equal reading that is taken after a sheet with no times was imported is another one', async () => {
  const { first, second, syncAll } = await twoPhones();
  const preview = await first.preview('Date,Ketones\n2020-03-01,0.5', { times: { '': '07:00' } });
  await storeImport(first.replica, preview, { id: randomUUID(), importedAt: '2020-03-01T08:00:00-05:00' });
  await syncAll();
  const measuredAt = '2020-03-01T10:30:00-05:00';
  await first.replica.save('readings', { id: 'typed', type: 'ketone', value: 0.5, unit: 'mmol/L', measuredAt });
  await syncAll();
  expect(await second.values()).toEqual([0.5, 0.5]);
});

test("a typed reading stands for only one of a morning's two equal rows", async () => {
  const { first, second, syncAll } = await twoPhones();
  const measuredAt = '2020-03-01T07:20:00-05:00';
  await first.replica.save('readings', { id: 'typed', type: 'ketone', value: 0.5, unit: 'mmol/L', measuredAt });
  await syncAll();
  const times = { fasting: '07:00', 'after breakfast': '10:00' };
  await first.add('Date,Fasting ketones,Ketones after breakfast\n2020-03-01,0.5,0.5', { times });
  expect(await first.values()).toEqual([0.5, 0.5]);
  await syncAll();
  expect(await second.values()).toEqual([0.5, 0.5]);
});

test('answers follow the account until their import is undone, but the year is asked again', async () => {
  const { first, second: phone, syncAll } = await twoPhones();
  const answers = { columns: { Dato: 'date', Tal: 'glucose' }, dateOrder: 'dmy', times: { '': '07:30' }, year: 2020 };
  await first.add('Dato,Tal\n3/4,95', answers);
  await syncAll();
  expect((await phone.preview('Dato,Tal\n5/4,96')).about).toBe('year');
  expect((await phone.preview('Dato,Tal\n5/4,96', { year: 2020 })).fresh).toMatchObject([
    { value: 96, measuredAt: '2020-04-05T07:30:00-04:00' },
  ]);
  await undoImport(phone.replica, (await phone.imports())[0]);
  expect((await phone.preview('Dato,Tal\n5/4,96')).about).toBe('columns');
});

test("a year of a sensor's values takes under 1.5 MB, reaches another phone, and is not added twice", async () => {
  const { first, second, syncAll } = await twoPhones();
  const year = series('Sensor glucose', 365 * 288, 5);
  await first.add(year, { timezone: 'UTC' });
  await syncAll();
  for (const phone of [first, second]) {
    expect(await phone.sensorCount()).toBe(365 * 288);
    expect([...phone.storage.values].flat().join('').length).toBeLessThan(1_500_000);
  }
  const again = await second.preview(series('Sensor glucose', 2000, 5), { timezone: 'Asia/Tokyo' });
  expect(again).toMatchObject({ sensor: [], heldSensorCount: 2000 });
}, 120_000);

test('an import of any size is stored 5,000 readings at a time at most', async () => {
  const reading = { type: 'glucose', value: 90, unit: 'mg/dL', measuredAt: '2020-01-01T07:00:00Z' };
  const fresh = Array(150_000).fill(reading);
  const preview = { fileName: '', layout: '', answers: {}, fresh, untimed: new Set(), sensor: [], lookAlikes: [] };
  const sizes = [];
  const commit = async (changes) => sizes.push(changes.filter(({ collection }) => collection === 'readings').length);
  await storeImport({ range: async () => [], commit }, preview, { id: 'file', importedAt: reading.measuredAt });
  expect(sizes).toEqual(Array(30).fill(5000));
});
