import { expect, type Page, test } from '@playwright/test';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { getButton } from './controls';
import type { Customer } from './customer';
import { urls } from './servers';

const DEMO_DIRECTORY = 'server/dev/demo/attachments';

function readFile(path: string, name: string, type: string): File {
  return new File([readFileSync(path)], name, { type });
}

async function synthesizeFile(kind: 'audio' | 'video', name: string, type: string): Promise<File> {
  const command = ['scripts/python.js', '-m', 'dev.samples', kind];
  const { stdout } = await promisify(execFile)('node', command, { encoding: 'buffer' });
  return new File([stdout], name, { type });
}

async function saveFile(file: File): Promise<string> {
  const path = test.info().outputPath(file.name);
  await writeFile(path, Buffer.from(await file.arrayBuffer()));
  return path;
}

export const buildPhoto = () => readFile(`${DEMO_DIRECTORY}/x-ray.jpg`, 'x-ray.jpg', 'image/jpeg');
export const buildLogo = () => readFile('assets/images/icon.png', 'logo.png', 'image/png');
export const buildGif = () => readFile('e2e/support/animation.gif', 'animation.gif', 'image/gif');
export const buildPdf = (name = 'Invoice-2041.pdf') =>
  readFile(`${DEMO_DIRECTORY}/Invoice-2041.pdf`, name, 'application/pdf');
export const buildOversizedPdf = () =>
  new File([new Uint8Array(16 * 1024 * 1024 + 1)], 'Full scan.pdf', { type: 'application/pdf' });
export const buildTruncatedPdf = () =>
  new File([buildPdf().slice(0, 500)], 'Estimate.pdf', { type: 'application/pdf' });
/** 40 seconds of Ogg Opus. */
export const buildVoiceNote = () => synthesizeFile('audio', 'voice.ogg', 'audio/ogg');
export const buildVideo = () => synthesizeFile('video', 'clip.mp4', 'video/mp4');

export async function chooseTile(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Add to (message|note)$/ }).click();
  await getButton(page, name).click();
}

export async function pickFiles(page: Page, openPicker: () => Promise<void>, files: File[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(await Promise.all(files.map(saveFile)));
}

export function attachFiles(page: Page, tile: 'Gallery' | 'Document', ...files: File[]) {
  return pickFiles(page, () => chooseTile(page, tile), files);
}

export async function takePhoto(page: Page): Promise<void> {
  await chooseTile(page, 'Camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Done')).toBeVisible();
}

/** Leaves the sticker sheet open. */
export async function addTeamSticker(page: Page): Promise<void> {
  await chooseTile(page, 'Sticker');
  await pickFiles(page, () => getButton(page, 'Add a sticker').click(), [buildLogo()]);
  await expect(getButton(page, 'Team sticker 1')).toBeVisible();
}

export async function startRecording(page: Page): Promise<void> {
  await getButton(page, 'Record voice message').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
}

/** The media type of each file that reached the customer's app. */
export async function listReceivedMimeTypes(customer: Customer): Promise<(string | null)[]> {
  const paths = (await customer.listReceivedMessages()).flatMap(
    (message) => message.media_url ?? [],
  );
  const responses = await Promise.all(paths.map((path) => fetch(new URL(path, urls.simulator))));
  return responses.map((response) => response.headers.get('Content-Type'));
}
