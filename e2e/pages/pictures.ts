import { expect, type Locator, type Page } from '@playwright/test';

export async function pickFile(page: Page, control: Locator, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await control.click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** The picture is drawn, and the server has left it this many pixels wide. */
export async function expectPicture(page: Page, name: string, width: number): Promise<void> {
  await expect(page.getByRole('img', { name, exact: true }).locator('img')).toHaveJSProperty('naturalWidth', width);
}
