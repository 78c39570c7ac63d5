import type { BoardService } from '../board/boardService.types';
import type { RangeService } from '../range/rangeService.types';
import type { SettingsService } from '../settings/settingsService';
import { buildWatchContext } from './watchContext';
import type { WatchLink } from './watchLink';

export interface ContextPublisherDependencies {
  watchLink: WatchLink;
  settings: SettingsService;
  board: BoardService;
  range: RangeService;
}

/** Sends the context now, whenever it changes, and whenever the watch may not have it. */
export function startContextPublisher(dependencies: ContextPublisherDependencies): void {
  const { watchLink, settings, board, range } = dependencies;
  let sentJson: string | null = null;

  function publishIfChanged(): void {
    const context = buildWatchContext(
      settings.store.getState(),
      board.store.getState(),
      range.store.getState().estimate,
    );
    const json = JSON.stringify(context);
    if (json === sentJson) return;
    sentJson = json;
    watchLink.updateContext(context).catch(() => {
      // The next change in any of the stores sends it again.
      sentJson = null;
    });
  }

  settings.store.subscribe(publishIfChanged);
  board.store.subscribe(publishIfChanged);
  range.store.subscribe(publishIfChanged);
  watchLink.subscribe(() => {
    sentJson = null;
    publishIfChanged();
  });
  publishIfChanged();
}
