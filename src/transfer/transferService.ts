import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../device/system';
import type { SettingsService } from '../settings/settingsService';
import type { PickedFile } from './fileSystem';
import { createEmptyResult, type ImportResult } from './importResult';
import { createRideExporter, type ExporterDependencies, type ExportFormat } from './rideExporter';
import { createRideImporter, type ImporterDependencies } from './rideImporter';
import type { TransferJob } from './transferJob';

export type RunningPhase = 'exporting' | 'importing';

export type TransferOutcome =
  | { phase: 'exported'; rideCount: number }
  | { phase: 'exportFailed' }
  | { phase: 'imported'; result: ImportResult };

export type TransferState =
  { phase: 'idle' } | { phase: RunningPhase; progressPct: number } | TransferOutcome;

export interface TransferService {
  /** The full export or import that is running, or the outcome of the last one. */
  store: ReadonlyStore<TransferState>;
  /** Deletes the export files and the partly imported ride that the last launch left. */
  start(): void;
  /** Hands one ride to the share sheet. Rejects on failure. */
  exportRide(rideId: string, format: ExportFormat): Promise<void>;
  exportAllRides(): Promise<void>;
  /** Asks the rider for a file and imports it. */
  importRides(): Promise<void>;
  cancelTransfer(): void;
  dismissOutcome(): void;
  /** Stops every export and import before its next write, and publishes no outcome for it. */
  abortAllTransfers(): void;
}

interface Dependencies extends ExporterDependencies, ImporterDependencies {
  settings: SettingsService;
}

const IDLE_STATE: TransferState = { phase: 'idle' };

function closeFile(file: PickedFile): void {
  try {
    file.close();
  } catch {
    // The rides are stored by now, so the result of the import stands.
  }
}

export function createTransferService(dependencies: Dependencies): TransferService {
  const { clock, fileSystem, settings } = dependencies;
  const exporter = createRideExporter(dependencies);
  const importer = createRideImporter(dependencies);
  const store = createStore<TransferState>(() => IDLE_STATE);
  let jobController: AbortController | null = null;
  let singleExportController = new AbortController();

  const publishState = (state: TransferState): void => store.setState(state, true);

  /** Runs `task` unless a job is running, and publishes its progress and its final state. */
  async function runJob(
    phase: RunningPhase,
    task: (job: TransferJob) => Promise<TransferState>,
  ): Promise<void> {
    if (jobController) return;
    const controller = new AbortController();
    jobController = controller;
    let publishedPct: number | undefined;

    function reportProgress(fraction: number): void {
      const progressPct = Math.min(100, Math.floor(fraction * 100));
      if (progressPct === publishedPct || jobController !== controller) return;
      publishedPct = progressPct;
      publishState({ phase, progressPct });
    }

    const finalState = await task({ signal: controller.signal, reportProgress });
    if (jobController !== controller) return;
    jobController = null;
    publishState(finalState);
  }

  async function runExport(job: TransferJob): Promise<TransferState> {
    try {
      job.reportProgress(0);
      const rideCount = await exporter.exportAllRides(job);
      if (job.signal.aborted) return IDLE_STATE;
      if (rideCount > 0) settings.updateSettings({ lastExportAtMs: clock.getNowMs() });
      return { phase: 'exported', rideCount };
    } catch {
      return { phase: 'exportFailed' };
    }
  }

  async function runImport(job: TransferJob): Promise<TransferState> {
    try {
      const file = await fileSystem.pickFile();
      if (!file) return IDLE_STATE;
      job.reportProgress(0);
      const result = await importer.importFile(file, job);
      closeFile(file);
      return { phase: 'imported', result };
    } catch {
      return { phase: 'imported', result: { ...createEmptyResult(), stopCause: 'readFailed' } };
    }
  }

  return {
    store,

    start() {
      try {
        fileSystem.deleteExportFiles();
        importer.deletePartialRides();
      } catch {
        // Leftovers are invisible and the next launch tries again, so they must not stop this one.
      }
    },

    exportRide: (rideId, format) =>
      exporter.exportRide(rideId, format, singleExportController.signal),
    exportAllRides: () => runJob('exporting', runExport),
    importRides: () => runJob('importing', runImport),
    cancelTransfer: () => jobController?.abort(),
    dismissOutcome: () => publishState(IDLE_STATE),

    abortAllTransfers() {
      jobController?.abort();
      jobController = null;
      singleExportController.abort();
      singleExportController = new AbortController();
      publishState(IDLE_STATE);
    },
  };
}
