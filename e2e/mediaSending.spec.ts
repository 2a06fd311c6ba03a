import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  addTeamSticker,
  attachFiles,
  buildGif,
  buildOversizedPdf,
  buildPdf,
  buildPhoto,
  buildTruncatedPdf,
  buildVideo,
  chooseTile,
  listReceivedMimeTypes,
  startRecording,
  takePhoto,
} from './support/media';
import { urls } from './support/servers';
import { getBubble, getComposerInput, openConversation, sendText } from './support/thread';

test.beforeEach(({ openNewConversation }) => openNewConversation('Hello'));

test('sends a photo and a video with one caption', async ({ page, customer }) => {
  await attachFiles(page, 'Gallery', buildPhoto(), await buildVideo());
  await expect(getButton(page, 'Remove Video')).toBeVisible();

  await sendText(page, 'Before and after');

  await expect.poll(customer.listReceivedTexts).toEqual(['Before and after', null]);
  expect(await listReceivedMimeTypes(customer)).toEqual(['image/jpeg', 'video/mp4']);
});

test('sends a photo from the camera', async ({ page, customer }) => {
  await takePhoto(page);
  await getButton(page, 'Done').click();

  await getButton(page, 'Send').click();

  await expect.poll(() => listReceivedMimeTypes(customer)).toEqual(['image/jpeg']);
});

test('sends a reviewed recording to WhatsApp as Ogg Opus', async ({ page, customer }) => {
  await startRecording(page);
  await getButton(page, 'Pause recording').click();
  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Play voice message')).toBeVisible();

  await getButton(page, 'Send').click();

  await expect.poll(() => listReceivedMimeTypes(customer)).toEqual(['audio/ogg; codecs=opus']);
});

test('keeps a recording as a draft when the user leaves', async ({ page, customer }) => {
  await startRecording(page);

  await getButton(page, 'Back').click();

  await expect(page.getByText('Draft:')).toBeVisible();
  await openConversation(page, customer.name);
  await expect(getButton(page, 'Remove Voice message')).toBeVisible();
});

test('sends a bundled sticker', async ({ page, customer }) => {
  await chooseTile(page, 'Sticker');

  await getButton(page, 'Thank you sticker').click();

  await expect.poll(() => listReceivedMimeTypes(customer)).toEqual(['image/webp']);
});

test('sends a sticker that the team added', async ({ page, customer }) => {
  await addTeamSticker(page);

  await getButton(page, 'Team sticker 1').click();

  await expect.poll(() => listReceivedMimeTypes(customer)).toEqual(['image/webp']);
});

test('shows the first frame of a video that has not been uploaded', async ({ page }) => {
  await attachFiles(page, 'Gallery', await buildVideo());

  await expect(getButton(page, 'Preview Video').locator('img')).toBeVisible();
});

test('uploads a GIF with its animation', async ({ page }) => {
  await attachFiles(page, 'Gallery', buildGif());
  const upload = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().includes('/media?'),
  );

  await getButton(page, 'Send').click();

  expect(await (await upload).json()).toMatchObject({ mime_type: 'image/gif' });
});

test('warns that WhatsApp shows a GIF as a still photo', async ({ page }) => {
  await attachFiles(page, 'Gallery', buildGif());

  await expect(page.getByText('This channel shows a GIF as a still photo.')).toBeVisible();
});

test('sends an attachment that was queued before a restart', async ({ page, app, customer }) => {
  await app.waitForPrefetch();
  await app.goOffline();
  await attachFiles(page, 'Document', buildPdf());
  await getButton(page, 'Send').click();
  await expect(getBubble(page, /Invoice-2041.pdf.*Queued/)).toBeVisible();

  await app.launch();
  await app.goOnline();

  await expect.poll(() => listReceivedMimeTypes(customer)).toEqual(['application/pdf']);
});

test('restores a drafted note with its photo after a restart', async ({ page, app, customer }) => {
  await getButton(page, 'Note').click();
  await getComposerInput(page).fill('See the left molar');
  await attachFiles(page, 'Gallery', buildPhoto());
  await expect(getButton(page, 'Remove Photo')).toBeVisible();

  await app.launch();
  await openConversation(page, customer.name);
  await getButton(page, 'Add note').click();

  await expect(getBubble(page, /^Internal note.*See the left molar, [\d:]+$/)).toBeVisible();
  await expect(getButton(page, 'Open photo')).toBeVisible();
  expect(await customer.listReceivedMessages()).toEqual([]);
});

test('sends the next message after a stalled upload is cancelled', async ({ page, customer }) => {
  await page.route(`${urls.api}/media?*`, () => undefined);
  await attachFiles(page, 'Gallery', buildPhoto());
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Cancel upload')).toBeVisible();
  await sendText(page, 'Wrong photo, sorry');

  await getButton(page, 'Cancel upload').click();

  await expect.poll(customer.listReceivedTexts).toEqual(['Wrong photo, sorry']);
  await expect(getButton(page, 'Open photo')).toBeHidden();
});

test('stops a file over the limit and keeps the caption', async ({ page }) => {
  await getComposerInput(page).fill('Your scan');

  await attachFiles(page, 'Document', buildOversizedPdf());

  await expect(page.getByText('Full scan.pdf is over the 16 MB limit.')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getComposerInput(page)).toHaveValue('Your scan');
});

test('fails a truncated file with the reason and keeps the caption', async ({ page }) => {
  await attachFiles(page, 'Document', buildTruncatedPdf());
  await expect(getButton(page, 'Remove Estimate.pdf')).toBeVisible();

  await sendText(page, 'Your estimate');

  await expect(page.getByText(/^Not sent: This file is damaged/)).toBeVisible();
  await expect(getBubble(page, /Your estimate.*Not sent/)).toBeVisible();
});
