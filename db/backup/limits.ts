import { Refusal } from '@/utils/refusal';

// A hundred plants, each weighed daily and fed and photographed weekly for ten years, come to
// some 600,000 records in 100 MB, and 52,000 photos in 30 GB.
const LIMITS = {
  records: [1_000_000, '1,000,000 records'],
  recordBytes: [400e6, '400 MB of records'],
  unpackedBytes: [64e9, '64 GB'],
  fileBytes: [32e6, '32 MB in one file'],
  listBytes: [64e6, '64 MB of file names'],
} as const;

export function refuseAbove(limit: keyof typeof LIMITS, amount: number) {
  const [most, words] = LIMITS[limit];
  if (amount > most) throw new Refusal(`That is too large: a copy holds at most ${words}.`);
}
