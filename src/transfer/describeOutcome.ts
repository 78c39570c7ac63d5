import { formatCount, formatNumber } from '../format/measurements';
import { describeSkipCause } from './describeSkipCause';
import {
  getSkippedCount,
  type ImportResult,
  MAX_FILE_BYTES,
  type SkippedGroup,
  type StopCause,
} from './importResult';
import type { TransferOutcome } from './transferService';

interface OutcomeText {
  kind: 'success' | 'information' | 'warning';
  title: string;
  /** One sentence or two for each cause. */
  details: string[];
}

const CHOOSE_EXPORT = 'Choose a file that you exported from Camber. Its name ends in .json.';

const STOP_MESSAGES: Record<StopCause, string> = {
  cancelled: 'You stopped the import. Import the file again to add the rest.',
  tooLarge: `The file is larger than ${MAX_FILE_BYTES / 1e9} GB, the most that Camber imports.`,
  rideTooLarge: 'A ride in the file is far too long to import, so the import stopped there.',
  empty: `The file is empty. ${CHOOSE_EXPORT}`,
  notJson: `Camber can't read this kind of file, such as a GPX, a ZIP or an export that another app has converted. ${CHOOSE_EXPORT}`,
  noRides: `The file holds no rides. ${CHOOSE_EXPORT}`,
  truncated: 'The file is cut off before its end. Copy or export it again, then import it.',
  damaged: 'The file is damaged partway through. Copy or export it again, then import it.',
  readFailed: "The file couldn't be read. Save it to this phone, then import it again.",
  writeFailed: 'Your phone may be out of storage. Free some space, then import the file again.',
};

function describeSkippedGroup({ cause, count, firstPosition }: SkippedGroup): string {
  const location = `${count === 1 ? '' : 'the first is '}ride ${formatNumber(firstPosition)}`;
  return `${formatNumber(count)} skipped because ${describeSkipCause(cause)} (${location} in the file).`;
}

/** "41 imported, 2 already here, 1 skipped" */
function describeCounts(result: ImportResult): string {
  const counts = [
    { count: result.importedCount, label: 'imported' },
    { count: result.existingCount, label: 'already here' },
    { count: getSkippedCount(result), label: 'skipped' },
  ];
  return counts
    .filter(({ count }) => count > 0)
    .map(({ count, label }) => `${formatNumber(count)} ${label}`)
    .join(', ');
}

function describeImport(result: ImportResult): OutcomeText {
  const { stopCause } = result;
  const title = describeCounts(result) || 'Nothing imported';
  const details = result.skipped.map(describeSkippedGroup);
  if (stopCause) details.push(STOP_MESSAGES[stopCause]);
  if (details.length > 0) {
    return { kind: stopCause === 'cancelled' ? 'information' : 'warning', title, details };
  }
  return { kind: 'success', title, details: ['Every ride in the file is in your History.'] };
}

function describeExport(rideCount: number): OutcomeText {
  if (rideCount === 0) {
    const details = ['Record a ride from the Ride tab first.'];
    return { kind: 'information', title: 'No rides to export yet', details };
  }
  const details = ["Keep the file somewhere off this phone. If you didn't save it, export again."];
  return { kind: 'success', title: `${formatCount(rideCount, 'ride')} exported`, details };
}

export function describeOutcome(outcome: TransferOutcome): OutcomeText {
  switch (outcome.phase) {
    case 'imported':
      return describeImport(outcome.result);
    case 'exported':
      return describeExport(outcome.rideCount);
    case 'exportFailed':
      return {
        kind: 'warning',
        title: "Couldn't export your rides",
        details: ['Your phone may be out of storage. Free some space and try again.'],
      };
  }
}
