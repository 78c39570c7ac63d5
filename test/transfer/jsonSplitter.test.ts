import fc from 'fast-check';

import { createJsonSplitter } from '../../src/transfer/jsonSplitter';

function splitInChunks(text, chunkLength, maxValueLength = Infinity) {
  const splitter = createJsonSplitter(maxValueLength);
  const valueTexts = [];
  for (let index = 0; index < text.length; index += chunkLength) {
    valueTexts.push(...splitter.splitChunk(text.slice(index, index + chunkLength)));
  }
  return { valueTexts, isComplete: splitter.isComplete() };
}

const stringUnit = fc.constantFrom(...'"\\[]{},: \na');
const arbitraryValues = fc.array(fc.jsonValue({ stringUnit }));
const arbitraryChunkLength = fc.integer({ min: 1, max: 20 });

test('finds the elements of any array, wherever the chunks end', () => {
  const property = fc.property(arbitraryValues, arbitraryChunkLength, (values, chunkLength) => {
    expect(splitInChunks(JSON.stringify(values), chunkLength)).toEqual({
      valueTexts: values.map((value) => JSON.stringify(value)),
      isComplete: true,
    });
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('reports every proper prefix of an array as incomplete', () => {
  const property = fc.property(arbitraryValues, fc.nat(), (values, position) => {
    const text = JSON.stringify(values, null, 2);
    const prefix = text.slice(0, 1 + (position % (text.length - 1)));

    expect(splitInChunks(prefix, 7).isComplete).toBe(false);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('returns null for a value beyond the length limit and continues after it', () => {
  const { valueTexts } = splitInChunks('[{"a":"too long"},{"b":1}]', 4, 10);

  expect(valueTexts).toEqual([null, '{"b":1}']);
});
