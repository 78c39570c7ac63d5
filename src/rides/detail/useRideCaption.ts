import { getBoardName } from '../../board/boardLabels';
import { formatDate, formatTimeOfDay, formatWeekday, getLocalDate } from '../../format/time';
import { useServices } from '../../ServicesContext';
import type { Ride } from '../ride';

/** "Wed 16 June 2027, 8:12 · Commuter", in the local time of the ride. */
export function useRideCaption(ride: Ride): string {
  const { board, locale } = useServices();
  const localDate = getLocalDate(ride.startedAtMs, ride.utcOffsetMin);
  const time = formatTimeOfDay(localDate, locale.uses24HourClock);
  const start = `${formatWeekday(localDate)} ${formatDate(localDate)}, ${time}`;
  const riddenBoard = ride.boardId === null ? undefined : board.getBoard(ride.boardId);
  return riddenBoard ? `${start}\u00A0· ${getBoardName(riddenBoard)}` : start;
}
