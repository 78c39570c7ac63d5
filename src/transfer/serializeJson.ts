import type { Ride } from '../rides/ride';
import { type PortablePoint, toExportedPoint, toExportedRide } from './exportFormat';

/** Yields `{"ride": {...}, "points": [...]}` in chunks, one for each page of points. */
export function* serializeJson(ride: Ride, pages: Iterable<PortablePoint[]>): Generator<string> {
  yield `{"ride":${JSON.stringify(toExportedRide(ride))},"points":[`;
  let separator = '';
  for (const page of pages) {
    const elementsJson = JSON.stringify(page.map(toExportedPoint)).slice(1, -1);
    yield separator + elementsJson;
    separator = ',';
  }
  yield ']}';
}
