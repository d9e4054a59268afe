import { Gunzip, unzipSync, ZipPassThrough, type UnzipFileInfo } from 'fflate';
import { sum } from '../../../utils/numbers';
import { ViewerError } from '../../../utils/ViewerError';
import { checkTextSize } from '../limits';
import type { Reading } from '../reading';
import type { Part } from './part';

export const isZip = ([a, b, c = 0]: Uint8Array) =>
  a === 0x50 && b === 0x4b && c < 0x09;

export const isGzip = ([a, b]: Uint8Array) => a === 0x1f && b === 0x8b;

const damaged = () =>
  new ViewerError(
    'This archive is damaged, cut off or locked with a password. Download it again.',
  );

function unpacking<Result>(unpack: () => Result): Result {
  try {
    return unpack();
  } catch {
    throw damaged();
  }
}

const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** fflate verifies no checksum as it unpacks, so a flipped bit would become a wrong name or date. */
function checksumOf(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc;
}

const DIRECTORY_RECORD = { signature: 0x02014b50, checksumAt: 16, length: 46 };

function listedChecksums(zip: Uint8Array, fileCount: number): Set<number> {
  const { signature, checksumAt, length } = DIRECTORY_RECORD;
  const view = viewOf(zip);
  const checksums: number[] = [];
  for (
    let at = zip.length - length;
    at >= 0 && checksums.length < fileCount;
    at--
  ) {
    if (view.getUint32(at, true) === signature) {
      checksums.push(view.getInt32(at + checksumAt, true));
    }
  }
  return new Set(checksums);
}

// Packing adds little at worst, so a file that claims to shrink as it unpacks hides its size.
const hidesItsSize = ({ size, originalSize }: UnzipFileInfo) =>
  size > originalSize * 1.2 + 100;

const FOLDER_OR_HIDDEN = /\/$|(?:^|\/)(?:__MACOSX\/|\.[^/])/;

export interface Zip {
  paths: string[];
  /** Unpacks only these files, and only if their listed sizes are within the limit. */
  extract(paths: string[]): Part[];
}

export function openZip(zip: Uint8Array): Zip {
  const listed: UnzipFileInfo[] = [];
  const unzip = (filter: (file: UnzipFileInfo) => boolean) =>
    unpacking(() => unzipSync(zip, { filter }));
  unzip(file => {
    listed.push(file);
    return false;
  });
  const pathOf = (name: string) => name.replace(/\\/g, '/');
  return {
    paths: listed
      .map(file => pathOf(file.name))
      .filter(path => !FOLDER_OR_HIDDEN.test(path)),
    extract(paths) {
      const wanted = new Set(paths);
      const isWanted = (file: UnzipFileInfo) => wanted.has(pathOf(file.name));
      const files = listed.filter(isWanted);
      checkTextSize(sum(files.map(file => file.originalSize)));
      if (files.some(hidesItsSize)) {
        throw damaged();
      }
      const checksums = listedChecksums(zip, listed.length);
      return Object.entries(unzip(isWanted)).map(([name, bytes]) => {
        if (!checksums.has(checksumOf(bytes))) {
          throw damaged();
        }
        return { path: pathOf(name), bytes };
      });
    },
  };
}

// One slice unpacks to 8 MB at the very most.
const GZIP_SLICE_BYTES = 8000;
const GZIP_TRAILER_BYTES = 8;

/** Unpacks a slice at a time, as the size that a gzip file states cannot be trusted. */
export async function gunzip(
  gzip: Uint8Array,
  reading: Reading,
): Promise<Uint8Array> {
  const pieces: { at: number; piece: Uint8Array }[] = [];
  let size = 0;
  const stream = new Gunzip(piece => {
    pieces.push({ at: size, piece });
    size += piece.length;
  });
  for (let start = 0; start < gzip.length; start += GZIP_SLICE_BYTES) {
    await reading.onProgress(start / gzip.length);
    const end = start + GZIP_SLICE_BYTES;
    unpacking(() => stream.push(gzip.subarray(start, end), end >= gzip.length));
    checkTextSize(Math.max(size, start));
  }
  const bytes = new Uint8Array(size);
  pieces.forEach(({ at, piece }) => bytes.set(piece, at));
  const trailerAt = gzip.length - GZIP_TRAILER_BYTES;
  if (
    trailerAt < GZIP_TRAILER_BYTES ||
    viewOf(gzip).getInt32(trailerAt, true) !== checksumOf(bytes)
  ) {
    throw damaged();
  }
  return bytes;
}
