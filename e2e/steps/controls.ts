import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const offlineBadge = (page) => page.getByText('Offline — will sync');

export const openSettings = async (page) => {
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Settings' }).click();
};

export const expectAccessible = async (page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
};
