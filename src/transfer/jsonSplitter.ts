/** The characters that give JSON its structure, and escape sequences, which may hold a quote. */
const TOKEN_PATTERN = /["[\]{},]|\\.?/gs;

/** The JSON text of one value, or null if it is longer than `maxValueLength`. */
type ValueText = string | null;

interface JsonSplitter {
  /** Returns the values that `chunk` completes. */
  splitChunk(chunk: string): ValueText[];
  /** Whether the chunks so far end outside every value and array. */
  isComplete(): boolean;
}

/**
 * Cuts JSON that arrives in chunks into its root objects and the elements of its root arrays. It
 * only finds their boundaries and leaves their syntax to the native `JSON.parse`, which is many
 * times faster than a streaming parser written in JavaScript.
 */
export function createJsonSplitter(maxValueLength: number): JsonSplitter {
  let pendingText: ValueText = '';
  /** The open brackets of the pending value. A root array is not counted. */
  let depth = 0;
  let isInRootArray = false;
  let isInString = false;
  /** A backslash that ended the last chunk, held back until the character that it escapes. */
  let heldText = '';

  function appendText(text: string): void {
    if (pendingText === null) return;
    pendingText = pendingText.length + text.length > maxValueLength ? null : pendingText + text;
  }

  function takeValue(lastText: string): ValueText {
    appendText(lastText);
    const valueText = pendingText?.trim() ?? null;
    pendingText = '';
    return valueText;
  }

  /** Updates the state. Returns whether `token` separates two values, ends one, or does neither. */
  function readToken(token: string): 'separator' | 'end' | null {
    if (token === '"') isInString = !isInString;
    if (isInString) return null;
    if (depth === 0 && token === ',') return 'separator';
    if (depth === 0 && token === (isInRootArray ? ']' : '[')) {
      isInRootArray = !isInRootArray;
      return 'separator';
    }
    if (token === '{' || token === '[') depth += 1;
    if (token !== '}' && token !== ']') return null;
    depth -= 1;
    return depth <= 0 ? 'end' : null;
  }

  return {
    splitChunk(chunk) {
      const text = heldText + chunk;
      heldText = '';
      const valueTexts: ValueText[] = [];
      let startIndex = 0;
      for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
        if (token === '\\') heldText = token;
        const boundary = readToken(token);
        if (!boundary) continue;
        valueTexts.push(takeValue(text.slice(startIndex, boundary === 'end' ? index + 1 : index)));
        startIndex = index + 1;
      }
      appendText(text.slice(startIndex, text.length - heldText.length));
      return valueTexts.filter((valueText) => valueText !== '');
    },

    isComplete: () => !isInRootArray && pendingText?.trim() === '',
  };
}
