// Parsing, checking and copying a body take time by its parts rather than its bytes, so those are counted first.
import { HttpError } from './httpError';
import type { Api } from './routes';

const MOST_LEVELS = 20;
const MOST_NAMES_IN_OBJECT = 500;
// A phone's largest batch has about half of the first, and under the second.
const MOST_STRUCTURES = 50_000;
const MOST_VALUES = 600_000;

const tooMany = (most: number, what: string): HttpError =>
  new HttpError(413, `JSON may hold up to ${most.toLocaleString('en')} ${what}`);

/** The place of the quote that closes the text which opens at `start`. */
const endOfText = (json: string, start: number): number => {
  for (let end = json.indexOf('"', start + 1); end !== -1; end = json.indexOf('"', end + 1)) {
    let backslashes = 0;
    while (json[end - backslashes - 1] === '\\') {
      backslashes++;
    }
    if (backslashes % 2 === 0) {
      return end;
    }
  }
  return json.length;
};

const refusalOf = (json: string): HttpError | undefined => {
  const outerNames: number[] = [];
  let [names, structures, values] = [0, 0, 1];
  for (let at = 0; at < json.length; at++) {
    const mark = json[at];
    if (mark === '"') {
      at = endOfText(json, at);
    } else if (mark === '[' || mark === '{') {
      if (outerNames.push(names) > MOST_LEVELS) {
        return new HttpError(400, `JSON may be nested up to ${MOST_LEVELS} levels deep`);
      }
      names = 0;
      structures++;
    } else if (mark === ']' || mark === '}') {
      names = outerNames.pop() ?? 0;
    } else if (mark === ':') {
      if (++names > MOST_NAMES_IN_OBJECT) {
        return tooMany(MOST_NAMES_IN_OBJECT, 'names in one object');
      }
      structures++;
    } else if (mark === ',' && ++values > MOST_VALUES) {
      return tooMany(MOST_VALUES, 'values');
    }
  }
  return structures > MOST_STRUCTURES ? tooMany(MOST_STRUCTURES, 'objects, lists and names') : undefined;
};

export const limitJsonBodies = (api: Api): void => {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    const refusal = refusalOf(json);
    return refusal ? done(refusal) : parse(request, json, done);
  });
};
