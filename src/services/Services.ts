import type { ComponentType } from 'react';

import type { DateTimePickerService } from './dateTimePicker';
import type { MediaServices } from './MediaServices';
import type { PushService } from './PushService';
import type { StyledTextInputProps } from './styledTextInput';

export type Unsubscribe = () => void;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type Storage = SecureStorage & { getAllKeys(): Promise<readonly string[]> };

export type SocketListener = {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
};

export type Socket = { send(text: string): void; close(): void };

/** Everything the app needs from the device. Each entry point, and each test, passes its own. */
export type Services = MediaServices & {
  defaultServerUrl: string;
  fetch: Fetch;
  openSocket(url: string, listener: SocketListener): Socket;
  storage: Storage;
  secureStorage: SecureStorage;
  dateTimePicker: DateTimePickerService;
  push: PushService;
  StyledTextInput: ComponentType<StyledTextInputProps>;
  /** Reports the current state and then every change. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<unknown>;
  /** Reports each URL that opens the app. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  /** Makes the keyboard and native pickers follow the app's theme. */
  setNativeColorScheme(scheme: 'system' | 'light' | 'dark'): void;
};
