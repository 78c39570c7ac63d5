import XmlBuilder from 'fast-xml-builder';

import type { Pause, Ride } from '../rides/ride';
import { formatIsoTime, type PortablePoint } from './exportFormat';

const GPX_START =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Camber" xmlns="http://www.topografix.com/GPX/1/1">\n';

/** Control characters and noncharacters, which XML 1.0 forbids even when escaped. */
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

/** The GPX schema excludes a longitude of exactly 180. */
const MAX_LON = 179.9999999;

const xmlBuilder = new XmlBuilder({ ignoreAttributes: false });

function toXmlText(text: string): string {
  return text.replace(FORBIDDEN_CHARACTERS, '');
}

function serializeTrackStart(ride: Ride): string {
  const name = toXmlText(ride.name);
  const desc = toXmlText(ride.notes) || undefined;
  const metadata = xmlBuilder.build({ metadata: { name, time: formatIsoTime(ride.startedAtMs) } });
  return `${metadata}\n<trk>${xmlBuilder.build({ name, desc, type: 'skateboarding' })}\n<trkseg>\n`;
}

/** `toFixed` keeps a value near zero out of exponent notation, which xsd:decimal forbids. */
function serializePoint({ timeMs, lat, lon, altM }: PortablePoint, geoidHeightM: number): string {
  const position = { '@_lat': lat.toFixed(7), '@_lon': Math.min(lon, MAX_LON).toFixed(7) };
  // Stored altitudes are ellipsoidal, and GPX readers expect sea level.
  const ele = altM === null ? undefined : (altM - geoidHeightM).toFixed(1);
  const trkpt = { ...position, ele, time: formatIsoTime(timeMs) };
  return `${xmlBuilder.build({ trkpt })}\n`;
}

function hasPauseBetween(pauses: Pause[], fromMs: number, toMs: number): boolean {
  return pauses.some(({ startedAtMs }) => fromMs <= startedAtMs && startedAtMs < toMs);
}

/** Yields a GPX 1.1 document in chunks. Its one track starts a new segment after each pause. */
export function* serializeGpx(ride: Ride, pages: Iterable<PortablePoint[]>): Generator<string> {
  yield GPX_START + serializeTrackStart(ride);
  let previousTimeMs = Infinity;
  for (const page of pages) {
    let chunk = '';
    for (const point of page) {
      if (hasPauseBetween(ride.pauses, previousTimeMs, point.timeMs)) {
        chunk += '</trkseg>\n<trkseg>\n';
      }
      chunk += serializePoint(point, ride.geoidHeightM ?? 0);
      previousTimeMs = point.timeMs;
    }
    yield chunk;
  }
  yield '</trkseg>\n</trk>\n</gpx>\n';
}
