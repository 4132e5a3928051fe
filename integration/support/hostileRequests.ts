// Makes a request that should pass from an operation in /openapi.json, then spoils it in one way at a time.
import { gzipSync } from 'node:zlib';
import { LIMITS } from '@protocol/core/records';

const BY_FORMAT = { date: '2026-01-05', 'date-time': '2026-01-05T12:00:00-05:00', email: 'sample@example.com' };

/** JSON texts, since some cannot be held as values. */
const HOSTILE_JSON = [
  ...['"a\\u0000b"', '"\\ud800"', '"\\udc00\\ud800"', '""', '" "', '"__proto__"', '"constructor"', '"../../x"'],
  ...['"0000-00-00"', '"2100-12-31"', '"2000-01-01T00:00:00+23:59"', '"9999-12-31T23:59:59Z"', `"'; --"`],
  ...['1e400', '-1e400', '1e308', '9007199254740993', '9007199254740991', '2147483648', '-1', '0', '0.5', '5e-324'],
  ...['null', 'true', '[]', '{}', '[null]', '[[]]', '{"toString":1,"valueOf":1}', '{"__proto__":{"a":1}}'],
  '{"a\\u0000\\ud800":1}',
  `"${'1'.repeat(200_000)}"`,
  `[${'0,'.repeat(400_000)}0]`,
  `{${Array.from({ length: 50_000 }, (_, index) => `"k${index}":null`).join()}}`,
  `${'['.repeat(100_000)}${']'.repeat(100_000)}`,
  `${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}`,
];

const HOSTILE_IN_URL = [
  ...['%00', 'a%00b', '%ED%A0%80', '%E0%A4%A', '%FF', '%2e%2e%2f%2e%2e', '%0d%0aA:b', '%F0%9F%98%80', '', '~AA'],
  ...['__proto__', 'constructor', '1e400', '-1', '99999999999999999999', '2000-01-01', '2100-12-31', '2026-02-30'],
  ...['a:9999-99-99', 'fitbit:2026-01-05:1', 'a'.repeat(499), 'a'.repeat(9000)],
];

const HOSTILE_HEADERS = [
  ...['text/plain', 'application/xml', 'multipart/form-data', 'application/json; charset=utf-16', ';;', ''].map(
    (type) => ({ 'content-type': type }),
  ),
  ...['gzip', 'br', 'nonsense'].map((encoding) => ({ 'content-encoding': encoding })),
  ...['Bearer', 'Bearer ÿþ', `Bearer ${'a'.repeat(9000)}`, 'Basic a'].map((authorization) => ({ authorization })),
  ...['1e400', '-1', '99999999999999999999999', ''].flatMap((n) => [{ 'upload-length': n }, { 'upload-offset': n }]),
  ...['entryId AA==', 'entryId', '__proto__ YQ==', ',,'].map((metadata) => ({ 'upload-metadata': metadata })),
  ...[
    { range: 'bytes=9-1' },
    { 'accept-encoding': '*;q=x,,' },
    { host: '[' },
    { origin: 'ÿ' },
    { big: 'a'.repeat(2e4) },
  ],
];

const HOSTILE_BODIES = [
  ...['', '{', '{"a":1}{', '\uFEFF{}', '\0', Buffer.from([0x22, 0xff, 0xc0, 0x22]), Buffer.from('{}', 'utf16le')],
  gzipSync(Buffer.alloc(20_000_000)),
  `"${'a'.repeat(LIMITS.jsonBodyBytes)}"`,
  `[${'{},'.repeat(LIMITS.jsonBodyBytes / 3 - 2)}0]`,
];

/** `known` gives the values that no schema can spell out, by field name. */
const exampleOf = (schema, name, known) => {
  if (Object.hasOwn(known, name)) return known[name];
  const choice = schema.anyOf?.[0] ?? schema.oneOf?.[0];
  if (choice) return exampleOf(choice, name, known);
  const fixed = schema.const ?? schema.enum?.[0] ?? BY_FORMAT[schema.format];
  if (fixed !== undefined) return fixed;
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {});
    return Object.fromEntries(fields.map(([key, field]) => [key, exampleOf(field, key, known)]));
  }
  if (schema.type === 'array') {
    return (schema.prefixItems ?? [schema.items ?? {}]).map((item) => exampleOf(item, '', known));
  }
  if (schema.type === 'string') return schema.pattern?.includes('[0-5]') ? '08:00' : 'sample';
  return [schema.type].flat().includes('boolean') ? true : Math.max(1, schema.minimum ?? 1);
};

const HOLE = '<hole>';

/** The value with one of its parts, at any depth, replaced by a hole. */
const withHoles = (value) => [
  HOLE,
  ...Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, part]) =>
    withHoles(part).map((holed) => Object.assign(structuredClone(value), { [key]: holed })),
  ),
];

/** The first request is the sound one. Each place in it gets `count` hostile values, NUL always among them. */
export function* requestsFor({ method, path, operation }, known, random, count) {
  const some = (values) =>
    count >= values.length ? values : [values[0], ...Array.from({ length: count - 1 }, () => random.pick(values))];
  const parameters = (operation.parameters ?? []).filter(({ name }) => known[name] !== null);
  const urlWith = (changes) => {
    const valueOf = ({ name, schema }) => changes[name] ?? exampleOf(schema, name, known);
    const query = parameters.filter((each) => each.in === 'query').map((each) => `${each.name}=${valueOf(each)}`);
    const filled = path.replace(/{(\w+)}/g, (_, name) => valueOf(parameters.find((each) => each.name === name)));
    return `${filled}?${query.join('&')}`;
  };
  const schema = operation.requestBody?.content['application/json']?.schema;
  const example = schema && exampleOf(schema, 'body', known);
  const headers = { 'content-type': schema ? 'application/json' : undefined, ...known.headers };
  const sound = { method, path: urlWith({}), headers, body: known.file ?? JSON.stringify(example) };

  yield sound;
  for (const { name } of parameters) {
    yield* some(HOSTILE_IN_URL).map((text) => ({ ...sound, path: urlWith({ [name]: text }) }));
  }
  for (const holed of schema ? withHoles(example).map((each) => JSON.stringify(each)) : []) {
    yield* some(HOSTILE_JSON).map((text) => ({ ...sound, body: holed.replace(`"${HOLE}"`, () => text) }));
  }
  yield { ...sound, path: `${sound.path}&${sound.path.split('?')[1]}&a[b]=%00` };
  yield* some(HOSTILE_HEADERS).map((extra) => ({ ...sound, headers: { ...headers, ...extra } }));
  for (const body of ['GET', 'HEAD'].includes(method) ? [] : some(HOSTILE_BODIES)) {
    yield { ...sound, headers: { 'content-type': 'application/json', ...known.headers }, body };
  }
}
