import type { DevContext } from '../devContext';
import type { FakeHealthAccess } from '../fakes/fakeHealthSink';
import { insertSampleRides } from '../sampleRides';
import type { Scenario } from './scenario';

const SAMPLE_RIDE_COUNT = 12;
const IO_LATENCY_MS = 10;
const BACKUP_HEADING = 'Backup';

async function enableHealth(
  { services, fakes }: DevContext,
  access: FakeHealthAccess,
): Promise<void> {
  fakes.healthSink.setAccess(access);
  await services.health.enableLogging();
}

/** Exports sample rides and deletes all but two. Returns the file's text. */
async function createExportText(context: DevContext): Promise<string> {
  const { rides, transfer } = context.services;
  insertSampleRides(context.services, SAMPLE_RIDE_COUNT);
  await transfer.exportAllRides();
  for (const { id } of rides.listRidesInStates(['saved']).slice(2)) rides.deleteRide(id);
  return context.fakes.fileSystem.sharedFiles[0].text;
}

async function importText({ services, fakes }: DevContext, text: string): Promise<void> {
  fakes.fileSystem.setPickedFile(text);
  await services.transfer.importRides();
}

/** Starts a transfer and stops time in the middle of it. */
async function runPartway(
  { fakes }: DevContext,
  startTransfer: () => Promise<void>,
): Promise<void> {
  fakes.fileSystem.setLatencyMs(IO_LATENCY_MS);
  void startTransfer();
  await fakes.time.advanceAsync(30 * IO_LATENCY_MS);
}

const scenarios: Omit<Scenario, 'path'>[] = [
  { name: 'settings-default' },
  {
    name: 'settings-automatic-imperial',
    prepare: ({ services }) =>
      services.settings.updateSettings({ autoStart: true, units: 'imperial' }),
  },
  { name: 'settings-weight', presses: ['Your weight, 75 kg'] },
  {
    name: 'settings-health-denied',
    prepare: (context) => enableHealth(context, 'denied'),
    scrollTo: 'Health logging',
  },
  {
    name: 'settings-health-unavailable',
    async prepare(context) {
      await enableHealth(context, 'unavailable');
      context.services.settings.updateSettings({ healthOn: false });
    },
    scrollTo: 'Health logging',
  },
  {
    name: 'settings-backup',
    prepare: ({ services }) =>
      services.settings.updateSettings({ lastExportAtMs: services.clock.getNowMs() }),
    scrollTo: BACKUP_HEADING,
  },
  {
    name: 'settings-export-progress',
    async prepare(context) {
      insertSampleRides(context.services, SAMPLE_RIDE_COUNT);
      await runPartway(context, context.services.transfer.exportAllRides);
    },
    scrollTo: BACKUP_HEADING,
  },
  {
    name: 'settings-export-result',
    async prepare(context) {
      insertSampleRides(context.services, SAMPLE_RIDE_COUNT);
      await context.services.transfer.exportAllRides();
    },
    scrollTo: BACKUP_HEADING,
  },
  {
    name: 'settings-export-failure',
    async prepare(context) {
      insertSampleRides(context.services, SAMPLE_RIDE_COUNT);
      context.fakes.fileSystem.setIsFailing(true);
      await context.services.transfer.exportAllRides();
    },
    scrollTo: BACKUP_HEADING,
  },
  {
    name: 'settings-import-progress',
    async prepare(context) {
      const text = await createExportText(context);
      await runPartway(context, () => importText(context, text));
    },
    scrollTo: BACKUP_HEADING,
  },
  {
    name: 'settings-import-result',
    prepare: async (context) => importText(context, await createExportText(context)),
    scrollTo: BACKUP_HEADING,
  },
  {
    name: 'settings-import-skipped',
    async prepare(context) {
      const text = await createExportText(context);
      await importText(context, text.replace('"distanceM"', '"distance"'));
    },
    scrollTo: BACKUP_HEADING,
  },
  {
    name: 'settings-import-failure',
    prepare: (context) => importText(context, '<gpx></gpx>'),
    scrollTo: BACKUP_HEADING,
  },
  { name: 'settings-delete-confirmation', presses: ['Delete all data'] },
  {
    name: 'settings-delete-while-recording',
    async prepare({ services }) {
      await services.location.requestAccess();
      services.recorder.startRide();
    },
    presses: ['Settings', 'Delete all data'],
  },
];

export const settingsScenarios: Scenario[] = [
  ...scenarios.map((scenario) => ({ ...scenario, path: '/settings' })),
  { name: 'settings-privacy', path: '/privacy' },
  { name: 'settings-privacy-end', path: '/privacy', scrollTo: 'Until you delete it' },
];
