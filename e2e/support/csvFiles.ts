import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';

export const VEHICLE_FILE_HEADER =
  'Name,Plate,Device ID,Speed limit,Odometer,Fuel type';

export async function chooseCsvFile(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: /^Choose (CSV|another) file/ })
    .click();
  await (
    await fileChooser
  ).setFiles({
    name: 'fleet.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

/** Presses the button, and returns the downloaded file's lines without the byte order mark. */
export async function downloadCsvFile(page: Page, buttonName: string) {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await pendingDownload;
  const content = await text(await download.createReadStream());
  return {
    name: download.suggestedFilename(),
    lines: content.trimEnd().split('\r\n'),
  };
}
