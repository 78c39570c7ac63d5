import type { WorkoutPart } from '../db/enums';

const PART_NAMES: Record<WorkoutPart, string> = {
  distance: 'distance',
  energy: 'calories',
  elevation: 'elevation gain',
  speed: 'speed',
  route: 'route',
};

/** "calories and route" */
export function listPartNames(parts: WorkoutPart[]): string {
  const names = parts.map((part) => PART_NAMES[part]);
  const lastName = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
}
