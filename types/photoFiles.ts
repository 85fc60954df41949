/** A photo's `uri` is relative to the documents folder, which iOS moves on an update. */
export interface PhotoFiles {
  /** Takes the temporary image at `source` into app storage. */
  save(source: string, uri: string): Promise<void>;
  /** Null when the file is missing. */
  read(uri: string): Promise<Uint8Array | null>;
  write(uri: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is already gone. */
  erase(uri: string): Promise<void>;
  /** An address that an image can show, or null when the file is missing. */
  locate(uri: string): Promise<string | null>;
}

export type PhotoSource = 'camera' | 'library';

/** A temporary file that the grower picked. It may turn out to be no photo. */
export interface PickedPhoto {
  uri: string;
  name: string | null;
  mimeType: string | undefined;
  exifDate: unknown;
}
