import {useEffect, useState} from 'react';
import {useToast} from 'components/Toast';
import {useCurrentUser} from 'data/queries/currentUser';
import {useLiveGameStore} from 'data/realtime/liveGame';
import {
  type CommandQueue,
  hasQueuedAbandonment,
  projectEnds,
} from 'data/realtime/liveGame/commandQueue';
import {
  calculateScore,
  type EndResult,
  findWinner,
  type Game,
  WINNING_SCORE,
} from 'data/realtime/liveGame/score';
import {useAppDispatch, useAppSelector} from 'data/store';
import {updatePreferences} from 'data/store/preferences';
import {useStableCallback} from 'hooks/useStableCallback';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useServices} from 'services';

/** Absorbs a double tap, and a tap that crosses the same end from another phone. */
const TAP_LOCK_MS = 600;

/** A confirmation names the last end at the time of asking, and closes when that changes. */
type OpenSheet =
  | {name: 'menu' | 'abandon'}
  | {name: 'undo'; lastEndClientId: string}
  | {name: 'win'; lastEndClientId: string | null; result: EndResult; isOverLimit: boolean};

export type LiveScoreViewModel = ReturnType<typeof useLiveScoreViewModel>;

/** True for `TAP_LOCK_MS` after each change of `value`. */
function useHasJustChanged(value: unknown): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), TAP_LOCK_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settledValue !== value;
}

export function useLiveScoreViewModel(game: Game, queue: CommandQueue) {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const store = useLiveGameStore();
  const {haptics, speech} = useServices();
  const {t, language} = useTranslation();
  const showToast = useToast();
  const userId = useCurrentUser().id;
  const isScoreSpoken = useAppSelector(state => state.preferences.isScoreSpoken);
  const [sheet, setSheet] = useState<OpenSheet>();

  const ends = projectEnds(game, queue);
  const score = calculateScore(ends);
  const winner = findWinner(score);
  const lastEnd = ends.at(-1);
  const lastEndClientId = lastEnd?.clientId ?? null;
  const isAbandoning = hasQueuedAbandonment(queue);
  const isOpen = game.status === 'live' && !queue.hasConflict && !isAbandoning;
  const isSheetStale =
    sheet && 'lastEndClientId' in sheet && sheet.lastEndClientId !== lastEndClientId;
  if (sheet && (isSheetStale || queue.hasConflict)) {
    setSheet(undefined);
  }

  function saveCommand(saving: Promise<void>) {
    setSheet(undefined);
    saving.catch(() => showToast(t('games.live.saveFailed'), 'error'));
  }

  function pressKey({team, points}: EndResult) {
    const pointsToWin = WINNING_SCORE - score[team];
    if (points < pointsToWin) {
      saveCommand(store.enterEnd({team, points}, lastEndClientId));
      return;
    }
    const isOverLimit = points > pointsToWin;
    haptics.trigger(isOverLimit ? 'error' : 'selection');
    setSheet({name: 'win', lastEndClientId, result: {team, points: pointsToWin}, isOverLimit});
  }

  function requestUndo() {
    const enteredBy = game.ends.find(end => end.clientId === lastEndClientId)?.enteredBy;
    if (lastEnd && (lastEnd.isPending || enteredBy === userId || game.createdBy === userId)) {
      setSheet({name: 'undo', lastEndClientId: lastEnd.clientId});
    } else {
      showToast(t('games.live.undoNotAllowed'), 'info');
    }
  }

  function toggleSpokenScore() {
    dispatch(updatePreferences({isScoreSpoken: !isScoreSpoken}));
    if (isScoreSpoken) {
      speech.stop();
    } else {
      speech.speak(t('games.score', score), language);
    }
  }

  return {
    ends,
    lastEnd,
    score,
    winner,
    sheet,
    isAbandoning,
    isScoreSpoken,
    endNumber: (lastEnd?.index ?? 0) + (winner ? 0 : 1),
    canScore: isOpen && !winner,
    canUndo: isOpen && lastEnd !== undefined,
    isKeyLocked: useHasJustChanged(lastEndClientId),
    // The confirmation of a win appears where the lowest keys are.
    isWinLocked: useHasJustChanged(sheet),
    pressKey,
    requestUndo: useStableCallback(requestUndo),
    openMenu: useStableCallback(() => setSheet({name: 'menu'})),
    requestAbandonment: () => setSheet({name: 'abandon'}),
    closeSheet: () => setSheet(undefined),
    confirmWin: (result: EndResult) => saveCommand(store.enterEnd(result, lastEndClientId)),
    confirmUndo: (endClientId: string) => saveCommand(store.undoEnd(endClientId)),
    openRules: useStableCallback(() => navigation.navigate('RulesOverview')),
    toggleSpokenScore: useStableCallback(toggleSpokenScore),
  };
}
