import type { ComponentType, ReactNode, RefAttributes } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Holds the session token in the device's secure storage. */
export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface LocalFile {
  uri: string;
  /** The name that the user sees, such as `Kündigung März.pdf`. */
  name: string;
  mimeType: string;
}

export interface DownloadOptions {
  onProgress?(receivedBytes: number): void;
  signal?: AbortSignal;
}

interface DownloadRequest extends DownloadOptions {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/**
 * Persisted files are addressed by a relative path, because the absolute path of the app's
 * container can change with an update.
 */
export interface FileStore {
  /** Moves the file at `sourceUri` out of the cache, replacing any file at `path`. */
  persistFile(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI that is valid until the app restarts. Rejects if `path` has no file. */
  resolveFileUri(path: string): Promise<string>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Returns the value of a multipart upload's file field. */
  createFilePart(file: LocalFile): Promise<Blob>;
  /** Streams a response to a temporary file and returns its URI. Rejects unless the status is 2xx. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Saves content that arrived in a JSON response like a download, and returns its URI. */
  saveDownload(fileName: string, base64Content: string): Promise<string>;
  deleteDownload(uri: string): Promise<void>;
  /** Deletes all downloads, such as those that a killed app left behind. */
  deleteAllDownloads(): Promise<void>;
  /** Deletes downloads, cached images and the copies left by the camera and the pickers. */
  clearCaches(): Promise<void>;
}

export interface Sharing {
  shareFile(file: LocalFile): Promise<void>;
  /** Opens a viewer app on Android, and the share sheet on iOS. */
  viewFile(file: LocalFile): Promise<void>;
}

/** `undetermined` means that the system can still show its prompt; `denied` that it cannot. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

export interface LocalNotifications {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /**
   * Cancels all scheduled reminders and schedules the soonest future ones of `reminders`.
   * `channelName` is the title that Android shows in its notification settings.
   */
  replaceReminders(reminders: Reminder[], channelName: string): Promise<void>;
  /** Cancels all scheduled reminders and removes delivered ones. */
  clearReminders(): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (href: string) => void): () => void;
}

export interface LocalAuthentication {
  /** Whether the device has a passcode or enrolled biometrics. */
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<boolean>;
}

export interface AppSwitcher {
  /** Keeps the app's screens out of the system's overview of open apps. */
  setContentHidden(isHidden: boolean): Promise<void>;
}

export interface AllDayEvent {
  title: string;
  notes: string;
  /** `yyyy-MM-dd` */
  date: string;
}

/** Android reports no cancellation, so every dialog ends as `possiblySaved` there. */
export type EventDialogResult = 'possiblySaved' | 'cancelled' | 'denied';

export interface Calendar {
  /** Opens the system's prefilled event dialog. Resolves to `denied` if calendar access is refused. */
  openEventDialog(event: AllDayEvent): Promise<EventDialogResult>;
}

/** Dates are `yyyy-MM-dd`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  locale: string;
  accentColor?: string;
  accessibilityLabel: string;
  /** The button under the iOS calendar. Android's dialog has its own. */
  renderConfirmButton(onPress: () => void): ReactNode;
  onChange(date: string): void;
  onDismiss(): void;
}

/** What the app needs from the device. Each entry point passes its own implementations. */
export interface Adapters {
  /** The API's base address, without a trailing slash. */
  apiUrl: string;
  tokenStore: TokenStore;
  files: FileStore;
  sharing: Sharing;
  notifications: LocalNotifications;
  localAuthentication: LocalAuthentication;
  appSwitcher: AppSwitcher;
  calendar: Calendar;
  openSystemSettings(): Promise<void>;
  /** Mount it to open it: an inline calendar on iOS, a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
  /** The text input to use inside a bottom sheet, which then moves with the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & RefAttributes<TextInput>>;
}
