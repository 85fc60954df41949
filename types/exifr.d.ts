declare module 'exifr/dist/mini.esm.js' {
  export { parse } from 'exifr';
}
