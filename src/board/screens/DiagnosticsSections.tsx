import { type ReactElement, useState } from 'react';

import { formatTemperature, formatVoltage } from '../../format/boardValues';
import { formatPercent, joinMeasurement } from '../../format/measurements';
import { formatDate, formatTimeOfDay, getLocalDate } from '../../format/time';
import { useServices } from '../../ServicesContext';
import { useSetting } from '../../settings/useSetting';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { TextEditor } from '../../ui/TextEditor';
import { BATTERY_TYPE_LABELS, getBoardName, MODEL_LABELS } from '../boardLabels';
import type { Board } from '../boardService.types';
import { useBatteryDisplay } from './useBatteryDisplay';
import { useBoardState } from './useBoardState';

const NICKNAME_MAX_LENGTH = 30;
const UNKNOWN_TEXT = 'Unknown';

function NicknameRow({ board }: { board: Board }): ReactElement {
  const { renameBoard } = useServices().board;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        title="Nickname"
        value={board.nickname ?? 'None'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextEditor
          title="Rename board"
          label="Nickname"
          placeholder={getBoardName({ ...board, nickname: null })}
          maxLength={NICKNAME_MAX_LENGTH}
          initialText={board.nickname ?? ''}
          onSave={renameBoard}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function LastConnectedRow({ timeMs }: { timeMs: number }): ReactElement {
  const { clock, locale } = useServices();
  const isConnected = useBoardState(({ connection }) => connection === 'connected');
  const date = getLocalDate(timeMs, clock.getUtcOffsetMin(timeMs));
  const dateText = `${formatDate(date)}, ${formatTimeOfDay(date, locale.uses24HourClock)}`;
  return <ListRow title="Last connected" value={isConnected ? 'Now' : dateText} />;
}

export function BoardSection({ board }: { board: Board }): ReactElement {
  return (
    <ListSection title="Board">
      <NicknameRow board={board} />
      <ListRow title="Model" value={board.model ? MODEL_LABELS[board.model] : UNKNOWN_TEXT} />
      <ListRow title="Serial number" value={board.serial ?? UNKNOWN_TEXT} />
      <ListRow title="Firmware" value={board.firmware ?? UNKNOWN_TEXT} />
      <LastConnectedRow timeMs={board.lastConnectedAtMs} />
    </ListSection>
  );
}

/** A row whose value the board does not report is omitted. */
export function BatterySection({ board }: { board: Board }): ReactElement {
  const units = useSetting('units');
  const { isConnected, batteryPct } = useBatteryDisplay();
  const firmware = useBoardState((state) => state.batteryFirmware);
  const voltageV = useBoardState((state) => state.cellVoltageV);
  const temperatureC = useBoardState((state) => state.temperatureC);
  return (
    <ListSection title="Battery">
      <ListRow title="Type" value={BATTERY_TYPE_LABELS[board.batteryType]} />
      {batteryPct !== null && (
        <ListRow
          title={isConnected ? 'Charge' : 'Last known charge'}
          value={joinMeasurement(formatPercent(batteryPct))}
        />
      )}
      {voltageV !== null && <ListRow title="Cell voltage" value={formatVoltage(voltageV)} />}
      {temperatureC !== null && (
        <ListRow title="Temperature" value={formatTemperature(temperatureC, units)} />
      )}
      {board.batterySerial && <ListRow title="Serial number" value={board.batterySerial} />}
      {firmware && <ListRow title="Firmware" value={firmware} />}
    </ListSection>
  );
}
