import {View} from 'react-native';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Icon} from 'components/Icon';
import {ThrowIllustration} from 'components/Illustration';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useStyles} from './styles';

export function ExerciseResult({outcomes, onRestart}: {outcomes: boolean[]; onRestart(): void}) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const {t} = useTranslation();
  const correctCount = outcomes.filter(Boolean).length;
  const isPerfect = correctCount === outcomes.length;
  const title = t('rules.exercise.result', {correct: correctCount, total: outcomes.length});
  useAnnouncement(title);
  return (
    <Screen
      hasGlow
      header={<Header title={t('rules.exercise.title')} />}
      contentStyle={styles.result}
      footer={
        <>
          <Button label={t('rules.exercise.restart')} icon="refresh" onPress={onRestart} />
          <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
        </>
      }>
      <ThrowIllustration icon={isPerfect ? 'trophy' : 'eye'} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <View style={styles.outcomes}>
        {outcomes.map((isCorrect, endIndex) => (
          <Icon
            key={endIndex}
            name={isCorrect ? 'checkmark-circle' : 'close-circle'}
            size={34}
            color={isCorrect ? 'successText' : 'primaryText'}
          />
        ))}
      </View>
      <Text variant="reading" color="textMuted" align="center">
        {t(isPerfect ? 'rules.exercise.perfect' : 'rules.exercise.advice')}
      </Text>
    </Screen>
  );
}
