import { useStore } from 'zustand';

import { useServices } from '../ServicesContext';
import { useTryWrite } from '../ui/toast';
import type { Settings } from './settingsService';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings.store, (settings) => settings[key]);
}

/** Returns a function that stores settings and tells the rider if the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useServices();
  const tryWrite = useTryWrite();
  return (changes) => void tryWrite(() => settings.updateSettings(changes));
}
