import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { meal } from '../../server/test/support/records';
import { KEPT_VERSIONS, openKept } from './openKept';

// As a later version might: a new field in front, and the others in the opposite order.
vi.mock('../../core/src/records/diary', async (original) => {
  const diary = await original();
  const reversed = Object.fromEntries(Object.entries(diary.mealSchema.shape).reverse());
  return { ...diary, mealSchema: z.object({ portions: z.int().default(1), ...reversed }) };
});

test.each(KEPT_VERSIONS)(
  'a new field reads as its default in the data of %s, and may be left out of a write',
  async (kept) => {
    const { server, phone, expected } = await openKept(kept);
    const call = async (method, path, body) => (await server.call(method, path, body, expected.grant.token)).body;
    const [stored] = expected.phone.meals;
    await phone.session.open();
    expect(await phone.replica.find('meals', stored.id)).toEqual({ ...stored, portions: 1 });
    expect(await call('GET', `/meals/${stored.id}`)).toMatchObject({ ...stored, portions: 1 });

    const [plain, large] = [meal(), meal({ portions: 2 })];
    expect(await call('PUT', `/meals/${plain.id}`, plain)).toMatchObject({ ...plain, portions: 1 });
    await phone.session.signIn(expected.grant);
    await phone.replica.save('meals', large);
    await phone.syncLoop.syncNow();
    expect(await call('GET', `/meals/${large.id}`)).toMatchObject(large);
    expect(await phone.replica.find('meals', plain.id)).toMatchObject({ ...plain, portions: 1 });
  },
);
