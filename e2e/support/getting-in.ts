import { expect, type Page } from '@playwright/test';

export async function continueAsGuest(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue without an account' }).click();
  await expect(page).toHaveURL('/');
}
