// Patients whose phones write without pause, and an account of what each phone said it had saved.
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { shiftDate } from '@protocol/core/calendar';
import { completion, reading } from '../../server/test/support/records';
import { listAll } from '../support/serverState';
import { testDevice } from '../support/testDevice';
import { until } from '../support/until';

const COLLECTIONS = ['readings', 'completions'];
const YEAR = { from: '2026-01-01', to: '2026-12-31' };

const contentOf = ({ value, status }) => value ?? status;

const requireSaved = async (holder, { email, saved }, list) => {
  const records = (await Promise.all(COLLECTIONS.map(list))).flat();
  const held = new Map(records.map((record) => [record.id, contentOf(record)]));
  assert.deepEqual(
    {
      lost: [...saved].filter(([id, content]) => held.get(id) !== content).length,
      extra: [...held.keys()].filter((id) => !saved.has(id)).length,
      twice: records.length - held.size,
    },
    { lost: 0, extra: 0, twice: 0 },
    `${holder} does not hold what ${email} saved`,
  );
};

export class Crowd {
  patients = [];
  counts = { saved: 0, notSaved: 0, answered: 0, inFlight: 0, cut: 0, serverErrors: 0, timedOut: 0, resent: 0 };
  #writing = [];
  #isWriting = false;

  /** Each call goes to one of the servers, by chance. */
  constructor(servers) {
    this.servers = servers;
  }

  get phones() {
    return this.patients.flatMap(({ phones }) => phones);
  }

  async addPatient(phoneCount) {
    const patient = { email: `patient-${this.patients.length}@example.com`, phones: [], saved: new Map() };
    this.patients.push(patient);
    while (patient.phones.length < phoneCount) {
      const phone = testDevice({ serverUrl: '', send: (path, request) => this.#send(path, request) });
      await phone.session.signIn((await this.servers[0].signIn(patient.email)).grant);
      patient.phones.push(Object.assign(phone, { taskId: `task-${patient.phones.length}`, readingIds: [] }));
    }
  }

  /** Does `work` while every phone writes. */
  async writeDuring(work) {
    this.#isWriting = true;
    this.#writing = this.patients.flatMap((patient) => patient.phones.map((phone) => this.#write(patient, phone)));
    try {
      return await work();
    } finally {
      this.#isWriting = false;
      await Promise.all(this.#writing);
    }
  }

  untilMore(count, by = this.phones.length) {
    const goal = this.counts[count] + by;
    return until(`"${count}" reaches ${goal}`, () => this.counts[count] >= goal);
  }

  /** Throws unless the server and every phone hold exactly what was saved. Gives the number of records. */
  async check() {
    // The first pass sends what each phone holds, and the second brings it to the others.
    for (const phone of [...this.phones, ...this.phones]) {
      await until('a phone has synced', () => phone.syncLoop.syncNow());
    }
    await this.checkServer();
    for (const patient of this.patients) {
      for (const [index, phone] of patient.phones.entries()) {
        await requireSaved(`Phone ${index + 1}`, patient, (collection) => phone.replica.range(collection, YEAR));
      }
    }
    return this.patients.reduce((sum, { saved }) => sum + saved.size, 0);
  }

  async checkServer() {
    for (const patient of this.patients) {
      const get = (path) => patient.phones[0].api.request('GET', path);
      await requireSaved('The server', patient, (collection) => listAll(get, collection));
    }
  }

  async signInAgain() {
    for (const { email, phones } of this.patients) {
      for (const phone of phones) {
        await phone.session.signIn((await this.servers[0].signIn(email)).grant);
      }
    }
  }

  stop() {
    return Promise.all(this.phones.map((phone) => phone.syncLoop.stop()));
  }

  async #send(path, request) {
    const { counts } = this;
    const writes = Number(JSON.parse(request.body ?? '{}').writes?.length > 0);
    counts.inFlight += writes;
    try {
      const response = await fetch(this.servers[randomInt(this.servers.length)].url + path, request);
      const text = await response.text();
      counts[response.status < 500 ? 'answered' : 'serverErrors'] += writes;
      // A server that lost a commit makes phones send everything again, which would hide the loss.
      counts.resent += Number(response.ok && JSON.parse(text).restarted === true);
      return new Response(text, response);
    } catch (error) {
      if (error.cause?.code !== 'ECONNREFUSED') {
        counts[request.signal.aborted ? 'timedOut' : 'cut'] += writes;
      }
      throw error;
    } finally {
      counts.inFlight -= writes;
    }
  }

  /** A phone changes only its own records, so the last change that it saved must stand. */
  #nextChanges({ taskId, readingIds }) {
    const date = shiftDate(YEAR.from, randomInt(300));
    const save = (changes) => ({
      collection: 'readings',
      save: reading({ value: randomInt(60, 300), measuredAt: `${date}T07:00:00-05:00`, ...changes }),
    });
    const tick = completion(taskId, date);
    const id = readingIds[randomInt(readingIds.length + 1)];
    return [
      save(),
      randomInt(4) ? { collection: 'completions', save: tick } : { collection: 'completions', remove: tick.id },
      ...(id ? [randomInt(3) ? save({ id }) : { collection: 'readings', remove: id }] : []),
    ];
  }

  async #write({ saved }, phone) {
    while (this.#isWriting) {
      const changes = this.#nextChanges(phone);
      try {
        await phone.replica.commit(changes);
        changes.forEach(({ save, remove }) => (save ? saved.set(save.id, contentOf(save)) : saved.delete(remove)));
        phone.readingIds.push(changes[0].save.id);
        this.counts.saved += changes.length;
      } catch (error) {
        assert.match(error.message, /disk is full/);
        this.counts.notSaved += changes.length;
      }
      await wait((await phone.syncLoop.syncNow()) ? randomInt(10) : 200);
    }
  }
}
