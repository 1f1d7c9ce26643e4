import {useState} from 'react';
import {Banner, ErrorBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card, ListCard} from 'components/Card';
import {ChoiceRow} from 'components/ChoiceRow';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useHideToast} from 'components/Toast';
import {useLiveGameStore} from 'data/realtime/liveGame';
import type {EndCommand} from 'data/realtime/liveGame/commandQueue';
import {
  calculateScore,
  canAppendEnds,
  type EndResult,
  findWinner,
  type Game,
} from 'data/realtime/liveGame/score';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

interface ConflictProps {
  /** Undefined when the server no longer has the game. */
  game: Game | undefined;
  queuedEnds: EndCommand[];
}

function ConflictSheet({game, queuedEnds, onClose}: ConflictProps & {onClose(): void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const store = useLiveGameStore();
  const hideToast = useHideToast();
  const isLargeText = useIsLargeText();
  const storedEnds = game?.ends ?? [];
  const status = game?.status === 'live' || game?.status === 'finished' ? game.status : 'abandoned';
  const isLive = status === 'live';
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // A selection holds for one revision: another phone may send the same ends while the sheet is open.
  const [selection, setSelection] = useState<{revision?: number; clientIds: string[]}>();
  // An end that has a counterpart on the server is probably the same end, so it starts unselected.
  const selectedEnds = queuedEnds.filter(end =>
    selection && selection.revision === game?.revision
      ? selection.clientIds.includes(end.clientId)
      : end.index > storedEnds.length,
  );
  const selectedIds = selectedEnds.map(end => end.clientId);
  const resultingScore = calculateScore([...storedEnds, ...selectedEnds]);
  const isWithinLimit = canAppendEnds(storedEnds, selectedEnds);

  const resolveConflict = (keptClientIds: string[]) =>
    store.resolveConflict(keptClientIds).then(hideToast, () => setHasSaveFailed(true));
  const toggleEnd = (clientId: string) =>
    setSelection({
      revision: game?.revision,
      clientIds: selectedIds.includes(clientId)
        ? selectedIds.filter(id => id !== clientId)
        : [...selectedIds, clientId],
    });
  const describeEnd = (end: EndResult & {index: number}) =>
    t('games.ends.stored', {index: end.index, team: end.team, points: end.points});

  function renderEnd(end: EndCommand) {
    const storedEnd = storedEnds[end.index - 1];
    const texts = {
      title: describeEnd(end),
      subtitle: storedEnd
        ? t('games.conflict.otherVersion', {team: storedEnd.team, points: storedEnd.points})
        : t('games.conflict.noOtherVersion'),
    };
    return isLive ? (
      <ChoiceRow
        key={end.clientId}
        role="checkbox"
        isSelected={selectedIds.includes(end.clientId)}
        onPress={() => toggleEnd(end.clientId)}
        {...texts}
      />
    ) : (
      <ListRow key={end.clientId} {...texts} />
    );
  }

  function describeOutcome(): string {
    if (!isWithinLimit) {
      return t('games.conflict.overLimit');
    }
    return t(
      findWinner(resultingScore) ? 'games.win.message' : 'games.conflict.outcome',
      resultingScore,
    );
  }

  // At large text, pinned actions would hide the ends that they add or discard.
  const actions = (
    <>
      <ErrorBanner message={hasSaveFailed ? t('games.live.saveFailed') : undefined} />
      {isLive && selectedEnds.length > 0 && (
        <>
          <Text variant="label" color={isWithinLimit ? 'textMuted' : 'primaryText'} align="center">
            {describeOutcome()}
          </Text>
          <Button
            label={t('games.conflict.add', {count: selectedEnds.length})}
            isDisabled={!isWithinLimit}
            onPress={() => resolveConflict(selectedIds)}
          />
        </>
      )}
      <Button
        variant="secondary"
        label={t('games.conflict.discard', {count: queuedEnds.length})}
        onPress={() => resolveConflict([])}
      />
    </>
  );

  return (
    <Sheet
      isVisible
      title={t(`games.conflict.${status}.title`)}
      footer={!isLargeText && actions}
      onClose={onClose}>
      <Text color="textMuted">{t(`games.conflict.${status}.message`)}</Text>
      {game && (
        <Card style={styles.storedScore}>
          <Text variant="label" color="textMuted">
            {t('games.conflict.storedScore', {count: storedEnds.length})}
          </Text>
          <Text variant="title">{`${game.scoreA} – ${game.scoreB}`}</Text>
        </Card>
      )}
      <Text role="heading" variant="bodyStrong">
        {t('games.conflict.yourEnds')}
      </Text>
      <ListCard>{queuedEnds.map(renderEnd)}</ListCard>
      {isLargeText && actions}
    </Sheet>
  );
}

/** The conflict sheet, and the banner that reopens it after the player has closed it. */
export function Conflict(props: ConflictProps) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(true);
  return isSheetVisible ? (
    <ConflictSheet {...props} onClose={() => setIsSheetVisible(false)} />
  ) : (
    <Banner
      tone="primary"
      icon="alert-circle"
      message={t('games.notices.conflict')}
      action={{label: t('games.conflict.review'), onPress: () => setIsSheetVisible(true)}}
    />
  );
}
