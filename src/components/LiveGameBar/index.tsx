import {useNavigation} from '@react-navigation/native';
import {memo, useDeferredValue} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useLiveGameState} from 'data/realtime/liveGame';
import {projectScore} from 'data/realtime/liveGame/commandQueue';
import {getActiveGameId, type LiveGameState} from 'data/realtime/liveGame/liveGameStore';
import {useTranslation} from 'i18n';
import {toneColors, useTheme} from 'theme';
import {useStyles} from './styles';

const APPEARANCES = {
  live: {icon: 'radio', tone: 'success'},
  unsent: {icon: 'cloud-upload', tone: 'highlight'},
  conflict: {icon: 'alert-circle', tone: 'primary'},
} as const;

const GameBar = memo(function GameBarView({state}: {state: LiveGameState}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {game, queue} = state;
  const syncStatus = queue.commands.length > 0 ? 'unsent' : 'live';
  const status = queue.hasConflict ? 'conflict' : syncStatus;
  const {icon, tone} = APPEARANCES[status];
  const {text, container} = toneColors[tone];
  const title = t(`games.bar.${status}`);
  const score = game && projectScore(game, queue);
  return (
    <Touchable
      aria-label={[t('games.resume'), title, score && t('games.score', score)]
        .filter(Boolean)
        .join('. ')}
      onPress={() => navigation.navigate('LiveScore')}
      style={[styles.bar, {backgroundColor: colors[container]}]}>
      <View style={styles.side}>
        <Icon name={icon} size={20} color={text} />
        <Text
          variant="label"
          color={text}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {title}
        </Text>
      </View>
      <View style={[styles.side, styles.end]}>
        {score && <Text variant="subtitle">{`${score.A} – ${score.B}`}</Text>}
        <Icon name="chevron-forward" size={20} color={text} />
      </View>
    </Touchable>
  );
});

/** The player's live game, pinned above the tabs. Its centre stays empty for the Play button. */
export function LiveGameBar() {
  // Live Score covers the bar, so a score tap must not wait for it.
  const state = useDeferredValue(useLiveGameState());
  return getActiveGameId(state) ? <GameBar state={state} /> : null;
}
