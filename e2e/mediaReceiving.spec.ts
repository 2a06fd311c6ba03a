import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildPdf, buildPhoto, buildVideo, buildVoiceNote } from './support/media';
import { chooseMessageAction, sendText } from './support/thread';

test.beforeEach(({ openNewConversation }) => openNewConversation('Hello'));

test('plays a voice note from the tapped position', async ({ page, customer }) => {
  await customer.sendFile('audio', await buildVoiceNote());
  const slider = page.getByRole('slider', { name: 'Playback position' });

  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuetext', '0:20 of 0:40');
  await getButton(page, 'Play voice message').click();

  await expect(slider).toHaveAttribute('aria-valuetext', /0:2[1-9] of 0:40/);
});

test('pages from a photo to a playing video in the viewer', async ({ page, customer }) => {
  await customer.sendFile('image', buildPhoto(), 'My X-ray');
  await customer.sendFile('video', await buildVideo());
  await expect(getButton(page, 'Play video')).toBeVisible();

  await getButton(page, 'Open photo').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await getButton(page, 'Next').click();

  const getTime = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getTime).toBeGreaterThan(0);
});

test('opens a document under its name, and again offline', async ({ page, app, customer }) => {
  async function openDocument() {
    const button = getButton(page, 'Open results.pdf');
    const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
    return download.suggestedFilename();
  }
  await customer.sendFile('document', buildPdf('results.pdf'));
  await openDocument();

  await app.goOffline();

  expect(await openDocument()).toBe('results.pdf');
});

test('replies to a photo from its long-press menu', async ({ page, customer }) => {
  const photo = await customer.sendFile('image', buildPhoto());

  await chooseMessageAction(getButton(page, 'Open photo'), 'Reply');
  await sendText(page, 'Looks healthy');

  expect((await customer.waitForMessage('Looks healthy')).reply_to_id).toBe(photo.id);
});
