import { createStore } from 'zustand/vanilla';

import type { Database } from '../db/database';
import type { UnitSystem } from '../db/enums';
import { settings } from '../db/schema/settings';
import type { DeviceLocale, ReadonlyStore } from '../device/system';

export type Settings = Omit<typeof settings.$inferSelect, 'id'>;

export interface SettingsService {
  store: ReadonlyStore<Settings>;
  /** Stores `changes`, then publishes them. Throws, changing nothing, if the write fails. */
  updateSettings(changes: Partial<Settings>): void;
  /** Returns to the settings of a fresh install. */
  resetSettings(): void;
}

interface Dependencies {
  database: Database;
  locale: DeviceLocale;
}

const SETTINGS_ROW_ID = 1;

function getDefaultSettings(units: UnitSystem): Settings {
  return {
    units,
    autoStart: false,
    autoEnd: false,
    autoEndMin: 3,
    healthOn: false,
    theme: 'system',
    haptics: true,
    riderWeightKg: 75,
    hasCompletedOnboarding: false,
    lastExportAtMs: null,
    roundTrip: false,
    lowBatteryAlert: true,
    returnRangeAlert: true,
    autoEndAlert: true,
    chargedAlert: false,
    chargedAlertPct: 100,
  };
}

export function createSettingsService({ database, locale }: Dependencies): SettingsService {
  const defaults = getDefaultSettings(locale.defaultUnits);
  const store = createStore<Settings>(() => database.select().from(settings).get() ?? defaults);

  return {
    store,

    updateSettings(changes) {
      // Without auto-end, a ride that starts by itself would record until the battery is empty.
      const impliedChanges = changes.autoStart ? { autoEnd: true } : {};
      const updated = { ...store.getState(), ...impliedChanges, ...changes };
      database
        .insert(settings)
        .values({ ...updated, id: SETTINGS_ROW_ID })
        .onConflictDoUpdate({ target: settings.id, set: updated })
        .run();
      store.setState(updated);
    },

    resetSettings() {
      database.delete(settings).run();
      store.setState(defaults);
    },
  };
}
