import { screen } from '@testing-library/react-native';
import { openScreen, renderApp, task } from './support';

test('All tasks lists paused and assigned tasks', async () => {
  await renderApp({
    records: [task('walk', 'Morning walk', { active: false }), task('d3', 'Vitamin D3', { source: 'assigned' })],
  });
  await openScreen('TaskList');

  expect(screen.getByText('Paused')).toBeVisible();
  expect(screen.getByRole('button', { name: /Morning walk/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /Vitamin D3/ })).toHaveTextContent(/Assigned/);
});
