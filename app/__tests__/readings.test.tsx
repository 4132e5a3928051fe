import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openMail } from '../src/device/contact';
import { openScreen, reading, renderApp, settle } from './support';

const morning = [reading('glucose'), reading('ketone', { type: 'ketone', value: 1.5, unit: 'mmol/L' })];

async function press(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

test('The history draws its chart, the index and the weeks', async () => {
  await renderApp({ records: morning });
  await openScreen('ReadingHistory', { type: 'glucose' });
  const chart = screen.getByLabelText(/Lowest 90 mg\/dL, highest 90 mg\/dL/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 180 } } });
  expect(screen.getByText('Fasting glucose')).toBeVisible();

  await press('tab', 'Index');
  expect(screen.getByText(/^3\.3/)).toBeVisible();
  await press('tab', 'By week');
  expect(screen.getByText(/does not show a cause/)).toBeVisible();
});

test('Changing a recent reading to a severe low gives urgent advice', async () => {
  await renderApp({ records: [reading('recent', { measuredAt: '2027-01-06T11:30:00-05:00' })] });
  await openScreen('ReadingEditor', { id: 'recent' });
  fireEvent.changeText(screen.getByDisplayValue('90'), '45');
  await press('button', 'Save');
  expect(screen.getByText('Get medical help now')).toBeVisible();
});

test('An address stays an address in a mail link', async () => {
  await openMail('team?cc=x@example.org');
  expect(Linking.openURL).toHaveBeenCalledWith('mailto:team%3Fcc%3Dx@example.org');
});

test.each([
  [true, 1],
  [false, 0],
])(
  'Ketones of 3.2 are urgent only for a patient whom the clinic marked as at higher risk: %s',
  async (higherRisk, sheets) => {
    await renderApp({ records: [{ collection: 'targets', save: { id: 'current', higherRisk } }] });
    await openScreen('ReadingEntry', { type: 'ketone' });
    fireEvent.changeText(screen.getByLabelText('Blood ketones'), '3.2');
    await press('button', 'Save');
    expect(screen.queryAllByText('Get medical help now')).toHaveLength(sheets);
    expect(screen.getAllByText(/3\.2 mmol\/L/)[0]).toBeOnTheScreen();
  },
);

test.each([
  ['a finger-stick', reading('high', { value: 320, measuredAt: '2027-01-06T11:30:00-05:00' }), 1],
  [
    'a sensor',
    {
      collection: 'sensor-days',
      save: {
        id: 'file:2027-01-06',
        date: '2027-01-06',
        runs: [{ from: '2027-01-06T11:30:00-05:00', gaps: [300], values: [320, 'high'] }],
      },
    },
    0,
  ],
])('Ketones of 3.2 after a high glucose from %s', async (_source, record, sheets) => {
  await renderApp({ records: [record] });
  await openScreen('ReadingEntry', { type: 'ketone' });
  fireEvent.changeText(screen.getByLabelText('Blood ketones'), '3.2');
  await press('button', 'Save');
  expect(screen.queryAllByText('Get medical help now')).toHaveLength(sheets);
  expect(screen.getAllByText(/3\.2 mmol\/L/)[0]).toBeOnTheScreen();
});
