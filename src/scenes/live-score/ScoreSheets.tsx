import {AbandonGameSheet} from 'components/AbandonGameSheet';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {MenuSheet} from 'components/MenuSheet';
import {WINNING_SCORE} from 'data/realtime/liveGame/score';
import {useTranslation} from 'i18n';
import type {LiveScoreViewModel} from './useLiveScoreViewModel';

export function ScoreSheets({viewModel}: {viewModel: LiveScoreViewModel}) {
  const {t} = useTranslation();
  const {sheet, score, lastEnd, isScoreSpoken, closeSheet} = viewModel;

  if (sheet?.name === 'win') {
    const {team, points} = sheet.result;
    const finalScore = {...score, [team]: WINNING_SCORE};
    const consequence = t('games.win.message', finalScore);
    return (
      <ConfirmSheet
        isVisible
        title={sheet.isOverLimit ? t('games.win.limitTitle') : t('games.win.title', {team})}
        message={
          sheet.isOverLimit
            ? `${t('games.win.limit', {team, count: points})} ${consequence}`
            : consequence
        }
        confirmLabel={t('games.win.action', {points})}
        isConfirmDisabled={viewModel.isWinLocked}
        onConfirm={() => viewModel.confirmWin(sheet.result)}
        onClose={closeSheet}
      />
    );
  }
  if (sheet?.name === 'undo' && lastEnd) {
    const {index, team, points} = lastEnd;
    return (
      <ConfirmSheet
        isVisible
        title={t('games.undo.title', {index})}
        message={t('games.undo.message', {team, points, ...score, [team]: score[team] - points})}
        confirmLabel={t('games.undo.action', {index})}
        onConfirm={() => viewModel.confirmUndo(sheet.lastEndClientId)}
        onClose={closeSheet}
      />
    );
  }
  return (
    <>
      <MenuSheet
        isVisible={sheet?.name === 'menu'}
        title={t('common.more')}
        items={[
          {
            label: t(isScoreSpoken ? 'games.live.speechOff' : 'games.live.speechOn'),
            icon: isScoreSpoken ? 'volume-mute' : 'volume-high',
            onPress: viewModel.toggleSpokenScore,
          },
          {
            label: t('games.abandon.action'),
            icon: 'flag',
            isDestructive: true,
            isDisabled: !viewModel.canScore,
            onPress: viewModel.requestAbandonment,
          },
        ]}
        onClose={closeSheet}
      />
      <AbandonGameSheet isVisible={sheet?.name === 'abandon'} onClose={closeSheet} />
    </>
  );
}
