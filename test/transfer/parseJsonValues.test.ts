import fc from 'fast-check';

import { parseJsonValues } from '../../src/transfer/parseJsonValues';

async function parseInChunks(text, chunkLength) {
  const chunks = text.match(new RegExp(`.{1,${chunkLength}}`, 'gs'));
  const values = [];
  const result = await parseJsonValues(chunks, async (value) => {
    // A copy shows the value as it was when it was handed over.
    values.push(JSON.parse(JSON.stringify(value)));
  });
  return { ...result, values };
}

const stringUnit = fc.constantFrom(...'"\\[]{},: \na');
const arbitraryText = fc
  .tuple(fc.array(fc.jsonValue({ stringUnit })), fc.constantFrom(0, 2))
  .map(([values, indent]) => JSON.stringify(values, null, indent));
const arbitraryChunkLength = fc.integer({ min: 1, max: 40 });

test('hands over each element of any array whole, wherever the chunks end', async () => {
  const property = fc.asyncProperty(arbitraryText, arbitraryChunkLength, async (text, length) => {
    expect(await parseInChunks(text, length)).toEqual({
      values: JSON.parse(text),
      isComplete: true,
    });
  });

  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('never reports a proper prefix of an array as complete', async () => {
  const property = fc.asyncProperty(arbitraryText, fc.nat(), async (text, position) => {
    const prefix = text.slice(0, 1 + (position % (text.length - 1)));

    const { isComplete } = await parseInChunks(prefix, 7).catch(() => ({ isComplete: false }));

    expect(isComplete).toBe(false);
  });

  await fc.assert(property, { seed: 1, numRuns: 300 });
});
