// What is in the zip. docs/backup.md describes it.
import { strFromU8, strToU8 } from 'fflate';
import { parseJson } from '../paged/format';

export const APP = 'home-plant-care';
export const MANIFEST_NAME = 'garden.json';

export interface Manifest {
  app: typeof APP;
  version: number;
  savedAt: number;
  /** How many records each collection has. */
  counts: Record<string, number>;
  /** Photos whose files were gone before the copy was made, which is no damage to the copy. */
  missingPhotos: string[];
}

// Small parts keep memory flat, and let the screen draw between them.
export const RECORDS_PER_PART = 1000;
export const PARTS_FOLDER = 'records/';
export const partName = (collection: string, number: number) =>
  `${PARTS_FOLDER}${collection}-${number}.json`;

export const toJsonBytes = (value: unknown) => strToU8(JSON.stringify(value));
export const fromJsonBytes = (bytes: Uint8Array) => parseJson(strFromU8(bytes));
