import { Refusal } from '@/utils/refusal';

/** The file is at fault, as against a limit or the grower's Cancel. */
export class BadFile extends Refusal {}

const refusal = (message: string) => (cause?: unknown) => new BadFile(message, { cause });

export const notABackup = refusal('That file is not a copy saved by Home Plant Care.');
export const cutOff = refusal('That file is cut off. Download or send it again.');
export const damaged = refusal('That copy is damaged. Download it again, or try another.');
export const fromNewerApp = refusal('That copy is from a newer version. Update the app first.');
export const locked = refusal('That zip has a password. Unpack it, and zip it again without one.');
export const oddlyPacked = refusal(
  'That zip is compressed in a way the app cannot read. Unpack it, and make a plain zip.',
);
export const notFetched = refusal(
  'That file could not be opened. Download it to this phone first, and leave room for it twice.',
);
export const notStored = refusal(
  'The copy could not be saved in that folder. Free some space, or pick another folder.',
);
export const notReadBack = refusal(
  'The copy did not read back whole, so it was not kept. Try again, or pick another folder.',
);
export const severalBackups = refusal('That zip holds several copies. Zip one of them by itself.');

export const noRoomForBoth = (cause: unknown) =>
  new Refusal('Not enough space', {
    cause,
    advice:
      'A restore needs room for both gardens. Save a copy of this one, delete its crops, and restore again. On a phone, you can free up space instead.',
  });
