import { TextDecoder as MultiEncodingTextDecoder } from '@kayahr/text-encoding';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { t } from '../../locales/i18n';
import type { SourceDocument } from './documents';
import { yieldToEventLoop } from './eventLoop';

/** Enough for a BOM and an XML declaration. With more, an HTML <meta> in a description could override them. */
const SNIFFED_BYTE_COUNT = 100;
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface TextChunk {
  text: string;
  /** The bytes of the document that have been read so far. */
  byteCount: number;
}

type Decoder = Pick<MultiEncodingTextDecoder, 'decode'>;

async function readEncoding(document: SourceDocument): Promise<string> {
  const head: number[] = [];
  for await (const bytes of document.readBytes()) {
    head.push(...bytes.subarray(0, SNIFFED_BYTE_COUNT));
    if (head.length >= SNIFFED_BYTE_COUNT) break;
  }
  return getEncoding(Uint8Array.from(head), { maxBytes: SNIFFED_BYTE_COUNT, defaultEncoding: 'UTF-8' });
}

/** The phone's TextDecoder is much faster than the library's, but reads UTF-8 only. */
function createDecoder(encoding: string, options: { fatal: boolean }): Decoder {
  return encoding === 'UTF-8'
    ? new TextDecoder(encoding, options)
    : new MultiEncodingTextDecoder(encoding, options);
}

async function hasInvalidBytes(document: SourceDocument, encoding: string): Promise<boolean> {
  const decoder = createDecoder(encoding, { fatal: true });
  for await (const bytes of document.readBytes()) {
    await yieldToEventLoop();
    try {
      decoder.decode(bytes, { stream: true });
    } catch {
      return true;
    }
  }
  return false;
}

/**
 * Decodes document by its BOM or XML declaration, and lets the event loop run between chunks. Invalid
 * bytes become U+FFFD, and onWarning then receives a message for the user after the last chunk.
 */
export async function* readTextChunks(
  document: SourceDocument,
  onWarning: (message: string) => void,
): AsyncGenerator<TextChunk> {
  const encoding = await readEncoding(document);
  const decoder = createDecoder(encoding, { fatal: false });
  let byteCount = 0;
  let hasReplacementCharacter = false;
  for await (const bytes of document.readVerifiedBytes()) {
    await yieldToEventLoop();
    const text = decoder.decode(bytes, { stream: true });
    byteCount += bytes.length;
    hasReplacementCharacter ||= text.includes(REPLACEMENT_CHARACTER);
    yield { text, byteCount };
  }
  // A valid file can contain U+FFFD too.
  if (hasReplacementCharacter && (await hasInvalidBytes(document, encoding))) {
    onWarning(t('import.warnings.invalidBytes', { encoding }));
  }
}
