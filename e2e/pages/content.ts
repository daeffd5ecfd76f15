import { expect, type Locator, type Page } from '@playwright/test';
import type { Credentials } from '../support/api';
import { button, openTab, signIn, tile } from './entry';

/** Signs in and opens one of the School tab's tiles. */
export async function enterSchoolPage(page: Page, credentials: Credentials, title: string): Promise<void> {
  await signIn(page, credentials);
  await openTab(page, 'School');
  await tile(page, title).click();
}

export async function pickFile(page: Page, control: Locator, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await control.click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** The picture is drawn, and the server has left it this many pixels wide. */
export async function expectPicture(page: Page, name: string, width: number): Promise<void> {
  await expect(page.getByRole('img', { name, exact: true }).locator('img')).toHaveJSProperty('naturalWidth', width);
}

export async function answerDialog(page: Page, answer: string): Promise<void> {
  await button(page.getByRole('dialog'), answer).click();
}
