import { phonePush } from './phonePush';

type Request = { identifier: string; content: object };

const mockSystem: { requests: Request[]; lastRequest?: Request } = { requests: [] };

jest.mock('expo-notifications', () => ({
  getPresentedNotificationsAsync: async () => mockSystem.requests.map((request) => ({ request })),
  dismissNotificationAsync: async (identifier) => {
    mockSystem.requests = mockSystem.requests.filter((item) => item.identifier !== identifier);
  },
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  getLastNotificationResponse: () =>
    mockSystem.lastRequest ? { notification: { request: mockSystem.lastRequest } } : null,
  clearLastNotificationResponse: () => {
    mockSystem.lastRequest = undefined;
  },
}));

test.each([
  {
    source: 'an iOS push',
    identifier: 'a1',
    content: { threadIdentifier: 'queue:7', data: { kind: 'team_message' } },
  },
  {
    source: 'an Android push',
    identifier: 'expo-notifications://foreign_notifications?tag=queue%3A7%2Fteam_message&id=0',
    content: {},
  },
  { source: 'a local notification', identifier: 'queue:7/team_message', content: {} },
])('dismisses $source by its tag', async ({ identifier, content }) => {
  const otherRequest = { identifier: 'b2', content: { threadIdentifier: 'general' } };
  mockSystem.requests = [{ identifier, content }, otherRequest];

  await phonePush.dismissNotifications(['queue:7/team_message']);

  expect(mockSystem.requests).toEqual([otherRequest]);
});

test('reports the tap that launched the app to the first listener only', () => {
  const content = { title: 'Marina Costa', body: 'Hello', data: { conversation_id: 'c1' } };
  mockSystem.lastRequest = { identifier: 'a1', content };
  const messages: object[] = [];

  phonePush.onTap((message) => messages.push(message))();
  phonePush.onTap((message) => messages.push(message))();

  expect(messages).toEqual([content]);
});
