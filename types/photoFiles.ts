/** A photo's `uri` is relative to the documents folder, which iOS moves on an update. */
export interface PhotoFiles {
  /** Takes the temporary image at `source` into app storage. */
  save(source: string, uri: string): Promise<void>;
  /** Does nothing when the file is already gone. */
  erase(uri: string): Promise<void>;
  /** An address that an image can show, or null when the file is missing. */
  locate(uri: string): Promise<string | null>;
}
