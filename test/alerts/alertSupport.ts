import { updateBoard } from '../support/rideWithBoard';

export async function reportBatteryLevels(app, levelsPct) {
  for (const batteryPct of levelsPct) await updateBoard(app, { batteryPct });
}

export function listAlertTitles({ fakes }) {
  return fakes.notifier.shownAlerts.map(({ title }) => title);
}
