import { getButton } from '../support/controls';
import {
  addTeamSticker,
  attachFiles,
  buildGif,
  buildOversizedPdf,
  buildPdf,
  buildPhoto,
  buildTruncatedPdf,
  buildVideo,
  buildVoiceNote,
  startRecording,
  takePhoto,
} from '../support/media';
import { expect, test } from '../support/scenes';
import { urls } from '../support/servers';
import { closeSheet, getBubble, getComposerInput } from '../support/thread';

test.beforeEach(({ openNewConversation }) =>
  openNewConversation('Hi! I have a few things to show you.'),
);

test('received media', async ({ page, app, customer, capture }) => {
  await customer.sendFile('image', buildPhoto(), 'Here’s the X-ray you asked for');
  await customer.sendFile('video', await buildVideo());
  await customer.sendFile('document', buildPdf('Referral letter from Dr. Whitfield (signed).pdf'));
  await customer.sendFile('audio', await buildVoiceNote());
  await page.getByRole('slider').click();
  await capture('media-received', { small: true });

  await getButton(page, 'Open photo').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await capture('media-viewer');
  await getButton(page, 'Zoom in').click();
  await capture('media-viewer-zoomed');
  await app.goOffline();
  await getButton(page, 'Next').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('media-viewer-offline');
  await app.goOnline();
  await getButton(page, 'Try again').click();
  await expect(page.locator('video')).toBeVisible();
  await capture('media-viewer-video');
  await getButton(page, 'Close').click();

  const location = { latitude: 37.7955, longitude: -122.3937, name: 'Ferry Building' };
  await customer.sendMessage(null, { type: 'location', location });
  const contact_card = { name: 'Paulo Costa', phones: ['+1 415-555-0114', '+1 415-555-0115'] };
  await customer.sendMessage(null, { type: 'contact_card', contact_card });
  await getButton(page, '+1 415-555-0115').click();
  await capture('media-cards-toast');

  await customer.sendMessage(null, { type: 'unsupported' });
  const referral = {
    kind: 'ad' as const,
    url: 'https://ads.example/1',
    headline: 'Whitening in one visit',
    body: 'Book in January and save 20%.',
  };
  await customer.sendMessage('Is this offer still on?', { referral });
  await customer.sendFile('image', new File([], 'empty.jpg'));
  await expect(page.getByText('Not received')).toBeVisible();
  await capture('media-other-types');
});

test('composing media', async ({ page, capture }) => {
  await getButton(page, 'Add to message').click();
  await capture('media-add-sheet', { small: true });
  await closeSheet(page);
  await addTeamSticker(page);
  await capture('media-stickers');
  await getButton(page, 'Hello sticker').click();

  await startRecording(page);
  await capture('media-recording', { small: true });
  await getButton(page, 'Pause recording').click();
  await capture('media-recording-paused', { small: true });
  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Play voice message')).toBeVisible();
  await capture('media-recording-review');
  await getButton(page, 'Send').click();

  await takePhoto(page);
  await capture('media-camera');
  await getButton(page, 'Done').click();
  await getButton(page, 'Remove Photo').click();

  await attachFiles(page, 'Document', buildPhoto(), buildPdf(), buildOversizedPdf());
  await getComposerInput(page).fill('Your X-ray and invoice');
  await expect(page.getByText('over the 16 MB limit')).toBeVisible();
  await capture('media-staged', { small: true });
  await getButton(page, 'Remove Full scan.pdf').click();
  await getButton(page, 'Send').click();
  await expect(getBubble(page, /Invoice.*Read/)).toBeVisible();
  await capture('media-sent');
});

test('unsent media', async ({ page, capture }) => {
  await getButton(page, 'Note').click();
  await attachFiles(page, 'Gallery', buildPhoto());
  await getButton(page, 'Add note').click();
  await getButton(page, 'Leave note mode').click();
  await attachFiles(page, 'Document', buildTruncatedPdf());
  await getButton(page, 'Send').click();
  await expect(getBubble(page, 'Not sent')).toBeVisible();

  await page.route(`${urls.api}/media?*`, () => undefined);
  await attachFiles(page, 'Document', buildPhoto(), buildPdf());
  await expect(getButton(page, 'Remove Invoice-2041.pdf')).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Cancel upload')).toBeVisible();
  await capture('media-uploading');
});

test('unsent video and GIF', async ({ page, app, capture }) => {
  await app.goOffline();
  await attachFiles(page, 'Gallery', await buildVideo(), buildGif());
  await expect(page.getByText('as a still photo')).toBeVisible();
  await capture('media-staged-video', { small: true });
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Open photo')).toBeVisible();
  await capture('media-queued');
});

test.describe('without permissions', () => {
  test.use({ permissions: [] });

  test('denied media access', async ({ page, capture }) => {
    // --use-fake-ui-for-media-stream would grant the camera's request.
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    });
    await getButton(page, 'Add to message').click();
    await expect(page.getByText('let Ansero use the microphone')).toBeVisible();
    await capture('media-microphone-denied');
    await getButton(page, 'Camera').click();
    await expect(page.getByText('The camera is off')).toBeVisible();
    await capture('media-camera-denied');
  });
});
