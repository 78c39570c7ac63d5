import { SaxesParser } from 'saxes';

import { serializeGpx } from '../../src/transfer/serializeGpx';
import { buildRide, buildTrackPoints } from '../support/buildRide';

/** Returns every element in document order. Throws unless the XML is well-formed. */
function parseElements(xml) {
  const elements = [];
  const openElements = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes: { ...attributes }, text: '', children: [] };
    openElements.at(-1)?.children.push(element);
    openElements.push(element);
    elements.push(element);
  });
  parser.on('text', (text) => openElements.length > 0 && (openElements.at(-1).text += text));
  parser.on('closetag', () => openElements.pop());
  parser.write(xml).close();
  return elements;
}

function findElements(elementName, { ride = {}, pages = [buildTrackPoints(3)] } = {}) {
  const xml = [...serializeGpx(buildRide(ride), pages)].join('');
  return parseElements(xml).filter(({ name }) => name === elementName);
}

function findPoint(pointChanges, ride = {}) {
  const pages = [[{ ...buildTrackPoints(1)[0], ...pointChanges }]];
  const [{ attributes, children }] = findElements('trkpt', { ride, pages });
  return { ...attributes, children: children.map(({ name, text }) => [name, text]) };
}

test('declares GPX 1.1', () => {
  expect(findElements('gpx')[0].attributes).toEqual({
    version: '1.1',
    creator: 'Camber',
    xmlns: 'http://www.topografix.com/GPX/1/1',
  });
});

test('orders the children of the track as the schema requires', () => {
  const [track] = findElements('trk', { ride: { notes: 'Windy' } });

  expect(track.children.map(({ name }) => name)).toEqual(['name', 'desc', 'type', 'trkseg']);
});

test('writes the position, elevation and time of a point', () => {
  expect(findPoint({})).toEqual({
    lat: '47.2600000',
    lon: '11.3900000',
    children: [
      ['ele', '600.0'],
      ['time', '2027-06-15T08:00:00.000Z'],
    ],
  });
});

test('omits the elevation of a point without altitude', () => {
  expect(findPoint({ altM: null }).children.map(([name]) => name)).toEqual(['time']);
});

test('converts the elevation to sea level when the geoid height is known', () => {
  expect(findPoint({ altM: 600 }, { geoidHeightM: 48 }).children[0]).toEqual(['ele', '552.0']);
});

test('writes a longitude near zero without an exponent', () => {
  expect(findPoint({ lon: 3e-7 }).lon).toBe('0.0000003');
});

test('starts a segment after each pause, also between two pages', () => {
  const points = buildTrackPoints(9);
  const pauses = [points[1], points[4]].map(({ timeMs }) => ({
    startedAtMs: timeMs + 100,
    endedAtMs: timeMs + 900,
  }));
  const pages = [points.slice(0, 5), points.slice(5)];

  const segments = findElements('trkseg', { ride: { pauses }, pages });

  expect(segments.map(({ children }) => children.length)).toEqual([2, 3, 4]);
});

test('keeps markup in a name as text', () => {
  const name = '</name>&"../x';

  expect(findElements('name', { ride: { name } }).map(({ text }) => text)).toEqual([name, name]);
});

test('drops the control characters that XML forbids', () => {
  const [description] = findElements('desc', { ride: { notes: 'a\u0000b\u001Bc\nd' } });

  expect(description.text).toBe('abc\nd');
});

test('is well-formed without points', () => {
  expect(findElements('trk', { pages: [] })).toHaveLength(1);
});

test('keeps a longitude below 180, which the schema excludes', () => {
  expect(findPoint({ lon: 180 }).lon).toBe('179.9999999');
});
