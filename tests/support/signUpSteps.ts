import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import { pressButton } from './browser';
import { extractCode, waitForEmail } from './mailbox';

/** Answers the age screen with a birthday `age` years and one month ago. */
export async function enterAge(page: Page, age: number) {
  const birthDate = subMonths(new Date(), age * 12 + 1);
  await page.getByRole('radio', { name: format(birthDate, 'MMMM') }).click();
  await page.getByLabel('Year').fill(format(birthDate, 'yyyy'));
  await pressButton(page, 'Next');
}

/** From Welcome to Consent Wait. */
export async function signUpAsTenYearOld(page: Page, parentEmail: string) {
  await pressButton(page, 'Let’s go!');
  await enterAge(page, 10);
  await pressButton(page, 'That’s me!');
  await page.getByLabel('Your grown-up’s e-mail').fill(parentEmail);
  await pressButton(page, 'Ask my grown-up');
}

/** On the code step of a sign-in, types the code that `address` received. */
export async function submitEmailedCode(page: Page, address: string) {
  await page.getByRole('textbox', { name: 'Code' }).fill(extractCode(await waitForEmail(address, /code/)));
  await pressButton(page, 'Sign in');
}
