import type { ComponentType } from 'react';
import type { ServerTransport } from '../api/server-transport';
import type { NfcReader } from './nfc-reader';
import type { Unsubscribe } from './unsubscribe';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state, and then every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type FeedbackCue =
  'success' | 'queued' | 'duplicate' | 'unknownCard' | 'rejected' | 'otherBus';

export interface FeedbackPlayer {
  /** Keeps the sounds in memory until every caller has released them. */
  loadSounds(): Unsubscribe;
  playSound(cue: FeedbackCue): void;
  triggerHaptic(cue: FeedbackCue): void;
}

export interface WakeLock {
  /** Keeps the screen on until every caller has released the lock. */
  acquireLock(): Unsubscribe;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** One character per byte. For counting rows; the server decodes the text. */
  readLatin1Text(): Promise<string>;
  /** Appends the file's unchanged bytes as the multipart field `fieldName`. */
  appendToForm(form: FormData, fieldName: string): void;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SharedTextFile {
  fileName: string;
  mimeType: 'text/plain' | 'text/csv';
  /** Written as UTF-8. */
  content: string;
}

export interface ShareSheet {
  /** Also resolves when the user cancels. */
  shareFile(file: SharedTextFile): Promise<void>;
}

/** The picker is open while mounted and calls one of its callbacks once. */
export interface DatePickerProps {
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect(date: Date): void;
  onCancel(): void;
}

/** Everything that an entry point supplies to `App`. */
export interface DeviceServices {
  serverTransport: ServerTransport;
  nfcReader: NfcReader;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  feedbackPlayer: FeedbackPlayer;
  wakeLock: WakeLock;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  /** Deletes the app's copies of picked and shared files. */
  deleteTemporaryFiles(): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  hideSplashScreen(): void;
}
