import { createHash } from 'node:crypto';

// A JPEG can hold any bytes, those that mark the parts of a zip included.
const ZIP_MARKS = Buffer.from('PK\x07\x08PK\x03\x04PK\x01\x02PK\x05\x06', 'latin1');

/** Bytes that do not compress, and are the same for the same name. */
export const photoBytes = (name, outputLength = 4000) =>
  new Uint8Array([...ZIP_MARKS, ...createHash('shake256', { outputLength }).update(name).digest()]);
