import type { LucideIcon } from 'lucide-react-native';

import type { IllustrationName } from '../ui/Illustration';

/** What a card shows once its permission is decided. */
export interface PermissionOutcome {
  /** `blocked` can be changed in the system settings; `unavailable` cannot. */
  kind: 'granted' | 'blocked' | 'unavailable';
  title: string;
  message: string;
}

export interface PermissionStep {
  name: string;
  illustration: IllustrationName;
  title: string;
  message: string;
  note: { icon: LucideIcon; text: string };
  requestLabel: string;
  /** Null while the permission is undecided. */
  outcome: PermissionOutcome | null;
  /** Where a rider who skips the step is asked again. */
  skippedMessage: string;
  requestAccess(): Promise<void>;
  openSettings(): void;
}
