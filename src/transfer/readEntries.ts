import { ImportStopError, type StopCause } from './importResult';
import { parseJsonValues } from './parseJsonValues';

/** The key of an entry's ride, or a key of its points, which may come first. */
const ENTRY_KEY_PATTERN = /"(ride|speedMps)"\s*:/;
/** A file that shows no such key within this many characters is refused without reading on. */
const MAX_LENGTH_BEFORE_ENTRY_KEY = 512 * 1024;
/** Holds `MAX_POINTS_PER_RIDE` indented points, and bounds the memory that one entry takes. */
const MAX_ENTRY_LENGTH = 64_000_000;
const RIDE_KEY = '"ride"';

/** A syntax error loses its whole chunk, so that chunk must not hold the end of the previous ride. */
function splitBeforeRides(text: string): string[] {
  return text.split(RIDE_KEY).map((part, index) => (index === 0 ? part : RIDE_KEY + part));
}

/**
 * Passes each entry of a file to `handleEntry`, and resolves to what stopped it, if anything.
 * `readBytes` returns an empty array at the end. Both may reject, with an `ImportStopError` only.
 */
export async function readEntries(
  readBytes: () => Promise<Uint8Array>,
  handleEntry: (value: unknown) => Promise<void>,
): Promise<StopCause | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let firstCharacter: string | undefined;
  let hasEntryKey = false;
  let totalLength = 0;
  let entryStartOffset = 0;
  let isAtEnd = false;

  function checkText(text: string): void {
    firstCharacter ??= text.trimStart()[0];
    hasEntryKey ||= ENTRY_KEY_PATTERN.test(text);
    totalLength += text.length;
    if (firstCharacter && !'[{'.includes(firstCharacter)) throw new ImportStopError('notJson');
    if (!hasEntryKey && totalLength > MAX_LENGTH_BEFORE_ENTRY_KEY) {
      throw new ImportStopError('noRides');
    }
    if (totalLength - entryStartOffset > MAX_ENTRY_LENGTH)
      throw new ImportStopError('rideTooLarge');
  }

  async function* readChunks(): AsyncGenerator<string> {
    for (let bytes = await readBytes(); bytes.length > 0; bytes = await readBytes()) {
      const text = decoder.decode(bytes, { stream: true });
      checkText(text);
      yield* splitBeforeRides(text);
    }
    if (!firstCharacter) throw new ImportStopError('empty');
    isAtEnd = true;
  }

  try {
    const { isComplete } = await parseJsonValues(readChunks(), (value) => {
      entryStartOffset = totalLength;
      return handleEntry(value);
    });
    if (!isComplete) return 'truncated';
    return hasEntryKey ? null : 'noRides';
  } catch (error) {
    if (error instanceof ImportStopError) return error.stopCause;
    // Any other error is from the decoder or the parser.
    if (isAtEnd) return 'truncated';
    return hasEntryKey ? 'damaged' : 'notJson';
  }
}
