import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { useMediaFeature } from './useMediaFeature';
import { buildConnection } from '../../../test/factories';
import { createFakePhone } from '../../../test/fakePhone';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { buildPickedFile } from '../../../test/mediaFactories';
import { renderSignedIn } from '../../../test/render';
import type { MessagePart } from '../../hooks/media/attachmentRules';
import type { Services } from '../../services/Services';
import { ComposerBar } from '../composer/ComposerBar';

type Options = Parameters<typeof useMediaFeature>[0];

function Composer(options: Options) {
  const features = [useMediaFeature(options)];
  return (
    <ComposerBar
      text=""
      textLimit={{ maxLength: 100 }}
      features={features}
      onChangeText={jest.fn()}
      onSend={jest.fn()}
    />
  );
}

async function renderComposer(options: Partial<Options> = {}, services: Partial<Services> = {}) {
  const server = createFakeServer();
  const phone = createFakePhone(server, services);
  const sentParts: MessagePart[] = [];
  const sendPart = async (part: MessagePart) => sentParts.push(part) > 0;
  await renderSignedIn(<Composer draftKey="key" sendPart={sendPart} {...options} />, server, phone);
  return { pickedFiles: phone.media.pickedFiles, sentParts };
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
  }
}

test('disables Send for a document type that the channel refuses', async () => {
  const { capabilities } = buildConnection();
  capabilities.media_rules = [
    { type: 'document', mime_types: ['application/pdf'], max_size_bytes: 9000 },
  ];
  const { pickedFiles } = await renderComposer({ capabilities });
  pickedFiles.push(buildPickedFile({ fileName: 'scans.zip', mimeType: 'application/zip' }));

  await pressButtons('Add to message', 'Document');

  expect(await screen.findByText(/scans.zip is a kind of file/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('stages at most ten files', async () => {
  const { pickedFiles } = await renderComposer();
  pickedFiles.push(...Array.from({ length: 11 }, () => buildPickedFile()));

  await pressButtons('Add to message', 'Document');

  expect(await screen.findByText('Up to 10 files at a time')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Remove results.pdf' })).toHaveLength(10);
});

test('returns an attachment to the draft when it cannot be queued', async () => {
  const { pickedFiles } = await renderComposer({ sendPart: async () => false });
  pickedFiles.push(buildPickedFile());

  await pressButtons('Add to message', 'Document', 'Send');

  expect(await screen.findByRole('button', { name: 'Remove results.pdf' })).toBeOnTheScreen();
});

test('sends a recording with its duration', async () => {
  const { sentParts } = await renderComposer();
  await pressButtons('Record voice message');
  await screen.findByText('0:03');

  await pressButtons('Send recording');

  await waitFor(() =>
    expect(sentParts).toMatchObject([{ media: { type: 'audio', duration_ms: 3000 } }]),
  );
});

test('sends nothing when a recording is discarded', async () => {
  const { sentParts } = await renderComposer();

  await pressButtons('Record voice message', 'Discard recording');

  expect(await screen.findByRole('button', { name: 'Record voice message' })).toBeOnTheScreen();
  expect(sentParts).toEqual([]);
});

test('hides recording and explains why when the microphone is denied', async () => {
  const microphone = { isDenied: async () => true, requestAccess: async () => false };
  await renderComposer({}, { microphone });
  expect(screen.queryByRole('button', { name: 'Record voice message' })).toBeNull();

  await pressButtons('Add to message');

  expect(await screen.findByText(/let Ansero use the microphone/)).toBeOnTheScreen();
});
