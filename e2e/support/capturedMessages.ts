import { callSimulator } from './servers';

type CapturedMessage = {
  kind: 'mail' | 'push';
  recipient: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
};

/** `recipient` is an e-mail address or a device token. */
export async function listCapturedMessages(recipient: string): Promise<CapturedMessage[]> {
  const messages = await callSimulator<CapturedMessage[]>('GET', '/simulator/captured-messages');
  return messages.filter((message) => message.recipient === recipient);
}
