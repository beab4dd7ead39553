import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { TextDecoderStream } from 'node:stream/web';

import { UsageError } from '../../usage-error';
import { quoteText } from './quote-text';

const BYTES_PER_MB = 1024 * 1024;
const FILE_MAX_MB = 200;

function describeReadError(error: unknown, path: string, encoding: string): string | undefined {
  switch ((error as NodeJS.ErrnoException).code) {
    case 'ENOENT':
    case 'ENOTDIR':
      return `There is no file ${path}.`;
    case 'EACCES':
      return `This user has no permission to read ${path}.`;
    case 'ERR_ENCODING_NOT_SUPPORTED':
      return `--encoding ${quoteText(encoding)} is unknown. Use a name such as windows-1252.`;
    case 'ERR_ENCODING_INVALID_ENCODED_DATA':
      return (
        `The file is not ${encoding} text. Name its encoding, such as --encoding windows-1252 ` +
        '(Latin-1) or --encoding utf-16le. Save a spreadsheet as CSV and unpack an archive first.'
      );
    default:
      return undefined;
  }
}

export async function readTextFile(path: string, encoding = 'UTF-8'): Promise<string> {
  try {
    const stats = await stat(path);
    if (!stats.isFile()) throw new UsageError(`${path} is not a regular file.`);
    if (stats.size > FILE_MAX_MB * BYTES_PER_MB) {
      throw new UsageError(
        `The file has ${Math.ceil(stats.size / BYTES_PER_MB)} MB; the limit is ${FILE_MAX_MB} MB. ` +
          'Split it, and import each part under its own --source.',
      );
    }
    const decoder = new TextDecoderStream(encoding, { fatal: true });
    return await text(Readable.toWeb(createReadStream(path)).pipeThrough(decoder));
  } catch (error) {
    const message = describeReadError(error, path, encoding);
    throw message === undefined ? error : new UsageError(message);
  }
}
