import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n';
import {toneColors, useTheme} from 'theme';
import {useStyles} from './styles';

export function Feedback({isCorrect, explanation}: {isCorrect: boolean; explanation: string}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {text, container} = toneColors[isCorrect ? 'success' : 'primary'];
  const title = t(isCorrect ? 'rules.exercise.correct' : 'rules.exercise.incorrect');
  useAnnouncement(`${title}. ${explanation}`);
  return (
    <View style={[styles.feedback, {backgroundColor: colors[container]}]}>
      <View style={styles.feedbackTitle}>
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={26} color={text} />
        <Text variant="heading" color={text} style={styles.shrinking}>
          {title}
        </Text>
      </View>
      <Text variant="reading">{explanation}</Text>
    </View>
  );
}
