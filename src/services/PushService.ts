import type { Unsubscribe } from './Services';

export type DeviceToken = { token: string; platform: 'ios' | 'android' };

export type PushMessage = { title: string; body: string; data: Record<string, unknown> };

export type PushService = {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Reports the device token and each renewal. Reports nothing where no token is available. */
  register(listener: (token: DeviceToken) => void): Unsubscribe;
  /** Reports pushes that arrive in the foreground. The system shows none of those. */
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
  /** Also reports the tap that launched the app. */
  onTap(listener: (message: PushMessage) => void): Unsubscribe;
  /** Shows a system notification that replaces any with the same tag. */
  presentNotification(tag: string, message: PushMessage): Promise<void>;
  /** A tag is "<thread id>/<kind>". Without tagPrefixes, removes every delivered notification. */
  dismissNotifications(tagPrefixes?: readonly string[]): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
};
