import { buildPdf, buildPhoto, buildVideo, buildVoiceNote } from '../support/media';
import { createNetworkControl } from '../support/network';
import { expect, test } from '../support/scenes';
import { getBubble, getComposerInput, sendText } from '../support/thread';
import {
  attachWidgetFiles,
  chooseWidgetAction,
  getLauncher,
  openWebsite,
  startChat,
} from '../support/webchat';

test('web chat widget', async ({ page, company, capture }) => {
  const network = await createNetworkControl(page);
  await openWebsite(page, company);
  await getLauncher(page).click();
  await capture('webchat-welcome', { small: true });

  const agent = await startChat(page, company, 'Hi! Do you have time for a check-up this week?');
  const questionId = (await agent.listMessages())[0]!.id;
  await page.getByRole('button', { name: 'Close chat' }).click();
  await agent.sendMessage({ body: 'Hi Emma, we do! It takes about *45 minutes*.' });
  await company.agent.api.PUT('/messages/{message_id}/reaction', {
    params: { path: { message_id: questionId } },
    body: { emoji: '👍' },
  });
  const options = [
    { title: 'Thursday 10:00', description: 'With Dr. Okafor' },
    { title: 'Friday 14:30', description: 'With Dr. Lindqvist' },
  ];
  await agent.sendMessage({
    type: 'interactive',
    body: 'Which time suits you?',
    interactive: { kind: 'list', options },
  });
  await expect(getLauncher(page)).toHaveAccessibleName(/2 unread/);
  await capture('webchat-launcher');

  await getLauncher(page).click();
  await page.getByRole('button', { name: 'Friday 14:30' }).click();
  await expect(getBubble(page, /Friday.*Delivered$/)).toBeVisible();
  await agent.sendMessage({
    type: 'interactive',
    body: 'Booked. Do you have a recent X-ray?',
    interactive: { kind: 'buttons', options: [{ title: 'Yes' }, { title: 'No' }] },
  });
  await expect(getBubble(page, 'Booked')).toBeVisible();
  await capture('webchat-thread', { small: true });

  await attachWidgetFiles(page, buildPhoto());
  await attachWidgetFiles(page, buildPdf());
  await sendText(page, 'Here it is, with my last invoice');
  await getBubble(page, 'Here it is').getByRole('button').click();
  await capture('webchat-menu', { small: true });

  await attachWidgetFiles(page, new File([], 'Insurance.pdf'));
  await page.keyboard.press('Enter');
  await expect(getBubble(page, /Not sent$/)).toBeVisible();
  await network.goOffline();
  await sendText(page, 'Is there parking nearby?');
  await chooseWidgetAction(getBubble(page, 'Here it is'), 'Reply');
  await attachWidgetFiles(page, buildPdf());
  await getComposerInput(page).fill('This copy has the insurer’s stamp on the second page');
  await capture('webchat-offline', { small: true });

  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await network.goOnline();
  await expect(getBubble(page, /stamp.*Delivered$/)).toBeVisible();
  await agent.sendFile('video', await buildVideo());
  await agent.sendFile('audio', await buildVoiceNote());
  await agent.sendFile('document', buildPdf('Directions and parking for new patients.pdf'));
  await expect(page.getByRole('link', { name: 'Directions' })).toBeVisible();
  await capture('webchat-media', { small: true });

  await agent.sendMessage({ body: 'Yes, behind the clinic: www.lumendental.example/parking' });
  await agent.requestRating();
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.reload();
  await getLauncher(page).click();
  await page.getByRole('button', { name: '4 stars' }).hover();
  await capture('webchat-desktop');
});
