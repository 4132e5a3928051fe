import { expect } from '@playwright/test';
import { button, field } from './controls';

// Each step starts on Today.

export const task = (page, title) => page.getByRole('checkbox', { name: title, exact: true });

export const addTask = async (page, title) => {
  await button(page, 'Add task').click();
  await field(page, 'Title').fill(title);
  await button(page, 'Save').click();
  await expect(task(page, title)).toBeVisible();
};

export const tick = async (page, title) => {
  await task(page, title).click();
  await expect(task(page, title)).toBeChecked();
};

export const editTask = async (page, title) => {
  await button(page, `Options for ${title}`).click();
  await button(page, 'Edit task').click();
};

export const skip = async (page, title, reason = '') => {
  await button(page, `Options for ${title}`).click();
  await field(page, 'Reason for skipping').fill(reason);
  await button(page, 'Skip this time').click();
  await expect(task(page, title)).toContainText('Skipped');
};

export const goToDate = async (page, date) => {
  await button(page, 'Go to a date').click();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await button(page, 'Show this day').click();
};

export const enterGlucose = async (page, value) => {
  await button(page, 'Glucose').click();
  await field(page, 'Blood glucose').fill(value);
  await button(page, 'Save').click();
};

export const listedReading = (page, shown) => page.getByTestId('screen-ReadingEntry').getByText(shown, { exact: true });

export const addGlucose = async (page, value) => {
  await enterGlucose(page, value);
  await expect(listedReading(page, `${value} mg/dL`)).toBeVisible();
  await button(page, 'Back').click();
};

export const expectListedReading = async (page, shown) => {
  await button(page, 'Glucose').click();
  await expect(listedReading(page, shown)).toBeVisible();
  await button(page, 'Back').click();
};
