import { parseChunked } from '@discoveryjs/json-ext';

/**
 * Passes each root object and each element of a root array to `handleValue`, and then releases it.
 * Rejects on a syntax error. Resolves with `isComplete` false if the text ends inside a value.
 */
export async function parseJsonValues(
  chunks: AsyncIterable<string> | Iterable<string>,
  handleValue: (value: unknown) => Promise<void>,
): Promise<{ isComplete: boolean }> {
  const finishedValues: unknown[] = [];
  let finishedRoot: unknown;
  let elementIndex = 0;
  let isComplete = false;

  function takeElements(rootArray: unknown[], endIndex: number): void {
    for (; elementIndex < endIndex; elementIndex += 1) {
      finishedValues.push(rootArray[elementIndex]);
      // The parser would otherwise keep every element until the end of the text.
      rootArray[elementIndex] = null;
    }
  }

  /** The parser asks for the next chunk only once it has parsed the last. */
  async function* feedParser(): AsyncGenerator<string> {
    for await (const chunk of chunks) {
      yield chunk;
      for (const value of finishedValues.splice(0)) await handleValue(value);
    }
  }

  await parseChunked(feedParser(), {
    // Allows further root values on new lines, such as exports joined into one file.
    mode: 'auto',

    onRootValue(root) {
      if (Array.isArray(root)) takeElements(root, root.length);
      else finishedValues.push(root);
      finishedRoot = root;
      elementIndex = 0;
    },

    onChunk(_parsedLength, _chunk, _pendingText, { currentRootValue: root }) {
      isComplete = root === finishedRoot;
      // The last element may continue in the next chunk.
      if (!isComplete && Array.isArray(root)) takeElements(root, root.length - 1);
    },
  });
  return { isComplete };
}
