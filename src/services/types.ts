import type { ComponentType } from 'react';
import type { LibraryRepository } from '../storage/types';
import type { Day } from '../types/library';

export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

/** The system's file dialogs and share sheet. A failure rejects; cancelling does not. */
export interface FileService {
  /** Resolves to null when the viewer cancels. */
  pick(): Promise<PickedFile | null>;
  /** Resolves to false when the viewer cancels. */
  save(file: OutgoingFile): Promise<boolean>;
  share(file: OutgoingFile): Promise<void>;
  /** Removes the working copies that the calls above left in the app's own folders. */
  removeCopies(): Promise<void>;
}

/** Mounted while it is open, so each opening starts from fresh props. */
export interface DatePickerProps {
  value: Day;
  latest: Day;
  onPick(day: Day): void;
  onCancel(): void;
}

/** What the entry point hands to the app. */
export interface Services {
  repository: LibraryRepository;
  files: FileService;
  DatePicker: ComponentType<DatePickerProps>;
  /** Whether animations can be handed to React Native's native driver. True on a phone. */
  hasNativeDriver: boolean;
}
