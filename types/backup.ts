/** A file that can be read at any place, without holding all of it. */
export interface ByteSource {
  size: number;
  /** Gives fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export type Reader<Result> = (file: ByteSource) => Promise<Result>;
export type Append = (bytes: Uint8Array) => void;

/** Shows how far a job is, and lets the screen draw. It throws once the grower has cancelled. */
export type Report = (done: number, total: number) => Promise<void>;

export interface NewFile {
  name: string;
  write(append: Append): Promise<void>;
  /** Gets the file as it was stored. If this or `write` throws, no file is left. */
  check: Reader<void>;
}

export interface Destination {
  save(file: NewFile): Promise<void>;
}

/** Files outside the app. Each picker gives null when the grower backs out of it. */
export interface BackupFiles {
  pickFolder(): Promise<Destination | null>;
  shareSheet: Destination;
  pickFile(): Promise<{ open<Result>(read: Reader<Result>): Promise<Result> } | null>;
}

export type GardenCounts = Record<
  'crops' | 'plants' | 'waterings' | 'feedings' | 'plans' | 'photos',
  number
>;

/** What the grower sees before a restore. */
export interface RestoreOffer {
  savedAt: number;
  inBackup: GardenCounts;
  present: GardenCounts;
  /** What could not be read, and would be left out. */
  damage: { records: number; photos: number };
}

/** The screen's side of a save or a restore. */
export interface BackupJob {
  stage(title: string): Report;
  offer(offer: RestoreOffer): Promise<boolean>;
}
