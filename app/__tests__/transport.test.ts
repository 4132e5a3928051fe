import { SERVER_HEADER } from '@protocol/core/sync';
import { createTransport } from '../src/api/transport';

const download = (bytes: number[], headers: Record<string, string>) =>
  createTransport(
    '',
    async () => new Response(new Uint8Array(bytes), { headers: { ...headers, [SERVER_HEADER]: '2' } }),
  )('GET', '/report.pdf', {
    reply: 'bytes',
  });

test('a file that was cut short is a failed call, though Android resolves with the part that came', async () => {
  await expect(download([1, 2], { 'content-length': '3' })).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  ['its length', { 'content-length': '3' }],
  ['no length', {}],
  ['its compressed length', { 'content-length': '23', 'content-encoding': 'gzip' }],
])('a whole file that came with %s is taken', async (_name, headers) => {
  expect(await download([1, 2, 3], headers)).toEqual(new Uint8Array([1, 2, 3]));
});
