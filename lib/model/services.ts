import type { AssistantEngine } from './assistant';
import type { Billing } from './billing';
import type { CertificationList } from './certification';
import type { HomeSource } from './source';
import type { Clock, Timestamp } from './time';
import type { VoiceSummaryStore } from './voice-summary';

export interface AppInfo {
  platform: 'ios' | 'android';
  version: string;
  /** A build setting. */
  supportEmail: string | null;
}

export interface HomeSummary {
  id: string;
  name: string;
}

export interface HomeAccess {
  /** Shows the system prompt on first use. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  listHomes: () => Promise<HomeSummary[]>;
}

export interface NetworkAccess {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
}

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItems: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export interface SecretStore {
  getSecret: (key: string) => Promise<string | null>;
  setSecret: (key: string, value: string) => Promise<void>;
  removeSecret: (key: string) => Promise<void>;
}

export interface PickedFile {
  name: string;
  byteLength: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface FileAccess {
  /** Resolves to an empty list when the user cancels. */
  pickFiles: () => Promise<PickedFile[]>;
  shareFile: (file: OutgoingFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Deletes the copies that picking and sharing left in the cache directory. */
  removeTemporaryFiles: () => Promise<void>;
}

export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
  attachment: OutgoingFile | null;
}

export interface SystemAccess {
  openSettings: () => Promise<void>;
  /** Resolves to false when the phone has no mail account. */
  composeMail: (draft: MailDraft) => Promise<boolean>;
}

export interface Reminder {
  at: Timestamp;
  title: string;
  body: string;
}

export interface Reminders {
  requestPermission: () => Promise<boolean>;
  /** Replaces every scheduled reminder with these one-off ones. An empty list cancels all. */
  replaceSchedule: (reminders: readonly Reminder[]) => Promise<void>;
  /** Fires when a reminder is tapped, also if that launched the app. Returns the unsubscribe function. */
  subscribeToOpen: (listener: () => void) => () => void;
}

export interface CryptoAccess {
  getRandomBytes: (byteLength: number) => Uint8Array;
  /** Resolves to lower-case hex. */
  computeSha256: (bytes: Uint8Array) => Promise<string>;
}

/** Everything that the app needs from outside JavaScript. The entry point hands it in. */
export interface Services {
  appInfo: AppInfo;
  clock: Clock;
  /** The `home`, `matter` and `discovery` channels that this phone has. */
  phoneSources: readonly HomeSource[];
  /** Null where the phone has no home service. */
  homeAccess: HomeAccess | null;
  network: NetworkAccess;
  loadCertifications: () => Promise<CertificationList>;
  assistant: AssistantEngine;
  /** Null where the phone has no voice queries. */
  voiceSummary: VoiceSummaryStore | null;
  billing: Billing;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  files: FileAccess;
  system: SystemAccess;
  reminders: Reminders;
  crypto: CryptoAccess;
}
