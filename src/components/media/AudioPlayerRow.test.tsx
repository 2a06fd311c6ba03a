import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { AudioPlayerRow } from './AudioPlayerRow';
import { createFakeServer } from '../../../test/fakeServer/createFakeServer';
import { createMediaRoutes } from '../../../test/fakeServer/mediaRoutes';
import { buildMedia } from '../../../test/mediaFactories';
import { renderSignedIn } from '../../../test/render';
import type { Media } from '../../api/media';

const buildVoiceNote = () => buildMedia({ type: 'audio', duration_ms: 40_000 });

async function renderPlayers(voiceNotes: Media[] = [buildVoiceNote()]) {
  const server = createFakeServer();
  server.addRoutes(createMediaRoutes(voiceNotes));
  const rows = voiceNotes.map((media) => <AudioPlayerRow key={media.id} media={media} />);
  const { phone } = await renderSignedIn(<>{rows}</>, server);
  return { server, speaker: phone.media.speaker };
}

async function pressFirstPlayButton() {
  await userEvent.press(screen.getAllByRole('button', { name: 'Play voice message' })[0]!);
}

test('starts at the position and speed chosen before playing', async () => {
  const { speaker } = await renderPlayers();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await userEvent.press(screen.getByRole('button', { name: 'Playback speed 1×' }));
  await pressFirstPlayButton();

  expect(speaker).toMatchObject({ isPlaying: true, positionMs: 5000, rate: 1.5 });
});

test('plays one voice message at a time', async () => {
  const secondNote = buildVoiceNote();
  const { speaker } = await renderPlayers([buildVoiceNote(), secondNote]);

  await pressFirstPlayButton();
  await pressFirstPlayButton();

  expect(speaker.uri).toContain(secondNote.id);
  expect(screen.getAllByRole('button', { name: 'Pause voice message' })).toHaveLength(1);
});

test('reports a failed download and offers Play again', async () => {
  const { server } = await renderPlayers();
  server.failNextRequest(/GET \/media/, 'lostResponse');

  await pressFirstPlayButton();

  expect(await screen.findByText('Couldn’t play the audio')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play voice message' })).toBeOnTheScreen();
});
