import * as library from '@notifee/react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, settle, task } from './support';

const { phone } = library as unknown as typeof import('../__mocks__/@notifee/react-native');

// On Android each of these crosses into Java. Libraries keep a formatter's bound function, so that is what is counted.
let calls = 0;
const counted = (work) =>
  function (this: unknown, ...values) {
    calls++;
    return work.apply(this, values);
  };
for (const [kind, name] of [
  ['DateTimeFormat', 'format'],
  ['NumberFormat', 'format'],
  ['Collator', 'compare'],
]) {
  const { get } = Object.getOwnPropertyDescriptor(Intl[kind].prototype, name);
  jest.spyOn(Intl[kind].prototype, name, 'get').mockImplementation(function (this: unknown) {
    return counted(get.call(this));
  });
}
for (const [owner, ...names] of [
  [Intl.DateTimeFormat.prototype, 'formatToParts', 'resolvedOptions'],
  [String.prototype, 'localeCompare'],
  [Number.prototype, 'toLocaleString'],
  [Date.prototype, 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'],
]) {
  for (const name of names) owner[name] = counted(owner[name]);
}

const TIMES = { morning: '08:00', midday: '12:30', evening: '20:00' };

test.each([30, 120])(
  'a tick among %i tasks, with its drawing and its 60 reminders, hardly calls Intl',
  async (count) => {
    const records = Array.from({ length: count }, (_, index) => {
      const [slot, time] = Object.entries(TIMES)[index % 3];
      return task(`t${index}`, `Task ${(index * 7) % count}`, { slot, reminderTimes: [time] });
    });
    await renderApp({ records });
    await settle();
    expect(calls).toBeGreaterThan(20);
    const before = JSON.stringify([...phone.pending]);

    calls = 0;
    fireEvent.press(screen.getAllByRole('checkbox').at(-1));
    await settle();
    expect(phone.pending.size).toBeGreaterThanOrEqual(60);
    expect(JSON.stringify([...phone.pending])).not.toBe(before);
    expect(calls).toBeLessThan(50);
  },
);
