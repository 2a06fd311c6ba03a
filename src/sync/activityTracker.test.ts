import {
  type Activity,
  EXPIRY_MS,
  REPEAT_INTERVAL_MS,
  startActivityTracker,
} from './activityTracker';
import type { ServerFrame } from '../api/sync';

function startTracker() {
  const controller = new AbortController();
  const sentStates: string[] = [];
  let activities: Activity[] = [];
  let emitFrame: (frame: ServerFrame) => void;
  const { setTyping } = startActivityTracker({
    conversationId: 'open',
    signal: controller.signal,
    onChange: (value) => (activities = value),
    socket: {
      sendFrame: (frame) => 'state' in frame && sentStates.push(frame.state),
      subscribeToFrames: (listener) => {
        emitFrame = listener;
        return () => undefined;
      },
    },
  });
  const emitActivity = (state: Activity['state'], conversationId = 'open') =>
    emitFrame({
      type: 'conversation.activity',
      data: { conversation_id: conversationId, user_id: 'ben', state },
    });
  return { controller, sentStates, setTyping, emitActivity, getActivities: () => activities };
}

test('repeats viewing until the user leaves', () => {
  const { controller, sentStates } = startTracker();

  jest.advanceTimersByTime(REPEAT_INTERVAL_MS.viewing);
  controller.abort();
  jest.advanceTimersByTime(REPEAT_INTERVAL_MS.viewing);

  expect(sentStates).toEqual(['viewing', 'viewing', 'left']);
});

test('sends typing once per interval, and viewing after a pause', () => {
  const { sentStates, setTyping } = startTracker();

  for (let count = 0; count < 10; count += 1) setTyping(true);
  jest.advanceTimersByTime(2 * REPEAT_INTERVAL_MS.typing);

  expect(sentStates).toEqual(['viewing', 'typing', 'typing', 'viewing']);
});

test('expires a colleague who stops repeating', () => {
  const { emitActivity, getActivities } = startTracker();
  emitActivity('typing');

  jest.advanceTimersByTime(EXPIRY_MS.typing - 1);
  expect(getActivities()).toHaveLength(1);
  jest.advanceTimersByTime(1);
  expect(getActivities()).toEqual([]);
});

test('answers only the first frame of a colleague', () => {
  const { emitActivity, sentStates } = startTracker();

  emitActivity('viewing');
  emitActivity('viewing');

  expect(sentStates).toEqual(['viewing', 'viewing']);
});

test('ignores other conversations', () => {
  const { emitActivity, getActivities } = startTracker();

  emitActivity('typing', 'other');

  expect(getActivities()).toEqual([]);
});
