// Parsing, checking and copying a body take time by its parts rather than its bytes, so those are counted first.
import { HttpError } from './httpError';
import type { Api } from './routes';

const MOST_LEVELS = 20;
const MOST_NAMES_IN_OBJECT = 500;
// A phone's largest batch has about half of the first, and under the second.
const MOST_STRUCTURES = 50_000;
const MOST_VALUES = 600_000;

const [QUOTE, BACKSLASH, COMMA, COLON, LIST, LIST_END, OBJECT, OBJECT_END] = Buffer.from('"\\,:[]{}');

const tooMany = (most: number, what: string): HttpError =>
  new HttpError(413, `JSON may hold up to ${most.toLocaleString('en')} ${what}`);

const refusalOf = (json: Buffer): HttpError | undefined => {
  const outerNames: number[] = [];
  let [names, structures, values] = [0, 0, 1];
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      for (at++; at < json.length && json[at] !== QUOTE; at++) {
        at += json[at] === BACKSLASH ? 1 : 0;
      }
    } else if (byte === LIST || byte === OBJECT) {
      if (outerNames.push(names) > MOST_LEVELS) {
        return new HttpError(400, `JSON may be nested up to ${MOST_LEVELS} levels deep`);
      }
      names = 0;
      structures++;
    } else if (byte === LIST_END || byte === OBJECT_END) {
      names = outerNames.pop() ?? 0;
    } else if (byte === COLON) {
      if (++names > MOST_NAMES_IN_OBJECT) {
        return tooMany(MOST_NAMES_IN_OBJECT, 'names in one object');
      }
      structures++;
    } else if (byte === COMMA && ++values > MOST_VALUES) {
      return tooMany(MOST_VALUES, 'values');
    }
  }
  return structures > MOST_STRUCTURES ? tooMany(MOST_STRUCTURES, 'objects, lists and names') : undefined;
};

export const limitJsonBodies = (api: Api): void => {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, json, done) => {
    const refusal = refusalOf(json);
    return refusal ? done(refusal) : parse(request, json.toString(), done);
  });
};
