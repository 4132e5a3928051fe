import { fireEvent, screen } from '@testing-library/react-native';
import { openScreen, reading, renderApp, settle, task, tick, TODAY } from './support';

const records = [
  task('walk', 'Walk', { from: '2027-01-04' }),
  tick('walk', '2027-01-04'),
  tick('walk'),
  reading('5b0e7c1e-3f52-4a0c-8d55-0f6a1c2b9d10'),
];

test.each([
  ['Progress', undefined, 'Best streak'],
  ['Week', { monday: '2027-01-04' }, '2 of 3 done'],
  ['WhatSlips', undefined, 'By weekday'],
  ['TaskProgress', { taskId: 'walk' }, /^Started: /],
  ['Calendar', undefined, 'January 2027'],
  ['CurrentPlan', undefined, 'Share the plan'],
  ['History', undefined, '1 reading'],
  ['Day', { date: TODAY }, /Done at 8:30/],
  ['ExportTasks', undefined, 'Share CSV file'],
] as const)('%s shows its figures', async (name, params, text) => {
  await renderApp({ records });
  await openScreen(name, params);
  expect(screen.getAllByText(text)[0]).toBeVisible();
});

test('the 12-week chart draws once it has a width', async () => {
  await renderApp({ records });
  await openScreen('Progress');
  fireEvent(screen.getByTestId('weeks-chart'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  await settle();
  expect(screen.getByLabelText(/^Share of tasks done each week/)).toBeVisible();
});

test('a new account is told how to begin', async () => {
  await renderApp();
  await openScreen('Progress');
  expect(screen.getByText('Your progress will show here')).toBeVisible();
});
