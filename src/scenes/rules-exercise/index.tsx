import {View} from 'react-native';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Diagram} from 'components/RulesFigure/Diagram';
import {END_DRAWING_HEIGHT, EndDrawing} from 'components/RulesFigure/EndDrawing';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {AnswerOptions} from './AnswerOptions';
import {describeEnd, explainScore} from './describeEnd';
import {END_COUNT} from './exerciseEnds';
import {Feedback} from './Feedback';
import {useStyles} from './styles';
import {type Answer, useRulesExerciseViewModel} from './useRulesExerciseViewModel';

const POINT_OPTIONS = [1, 2, 3].map(value => ({value, label: String(value)}));

function ExerciseResult({outcomes, onRestart}: {outcomes: boolean[]; onRestart(): void}) {
  const navigation = useStackNavigation();
  const {t} = useTranslation();
  const correctCount = outcomes.filter(Boolean).length;
  const title = t('rules.exercise.result', {correct: correctCount, total: END_COUNT});
  useAnnouncement(title);
  return (
    <Screen
      hasGlow
      header={<Header title={t('rules.exercise.title')} />}
      footer={
        <>
          <Button label={t('rules.exercise.restart')} icon="refresh" onPress={onRestart} />
          <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
        </>
      }>
      <EmptyState
        icon={correctCount === END_COUNT ? 'trophy' : 'eye'}
        title={title}
        message={t(correctCount === END_COUNT ? 'rules.exercise.perfect' : 'rules.exercise.advice')}
      />
    </Screen>
  );
}

function Questions({answer, onChange}: {answer: Answer; onChange(change: Answer): void}) {
  const {t} = useTranslation();
  return (
    <>
      <AnswerOptions<Answer['team']>
        question={t('rules.exercise.teamQuestion')}
        options={[
          {value: 'A', label: t('rules.exercise.team', {team: 'A'}), color: 'primaryText'},
          {value: 'B', label: t('rules.exercise.team', {team: 'B'}), color: 'secondaryText'},
          {value: 'nobody', label: t('rules.exercise.nobody')},
        ]}
        value={answer.team}
        onChange={team => onChange({team})}
      />
      {answer.team !== 'nobody' && (
        <AnswerOptions
          question={t('rules.exercise.pointsQuestion')}
          options={POINT_OPTIONS}
          value={answer.points}
          onChange={points => onChange({points})}
        />
      )}
    </>
  );
}

export function RulesExerciseScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const viewModel = useRulesExerciseViewModel();
  const {layout, endIndex, isCorrect} = viewModel;
  const isChecked = isCorrect !== undefined;

  if (viewModel.isFinished) {
    return <ExerciseResult outcomes={viewModel.outcomes} onRestart={viewModel.restartExercise} />;
  }
  return (
    <Screen
      // A new key scrolls back to the diagram.
      key={`${endIndex}-${isChecked}`}
      header={
        <Header
          title={t('rules.exercise.title')}
          detail={t('rules.chapterNumber', {number: endIndex + 1, total: END_COUNT})}
        />
      }
      footer={
        isChecked ? (
          <Button
            label={t(viewModel.isLastEnd ? 'rules.exercise.showResult' : 'rules.exercise.nextEnd')}
            onPress={viewModel.advanceEnd}
          />
        ) : (
          <Button
            label={t('rules.exercise.check')}
            isDisabled={!viewModel.isAnswerComplete}
            onPress={viewModel.checkAnswer}
          />
        )
      }>
      <View style={styles.figure}>
        <Diagram height={END_DRAWING_HEIGHT} description={describeEnd(layout, t)}>
          <EndDrawing layout={layout} isScored={isChecked} />
        </Diagram>
      </View>
      {isChecked ? (
        <>
          <Feedback isCorrect={isCorrect} explanation={explainScore(layout, t)} />
          <Text variant="caption" color="textMuted">
            {describeEnd(layout, t)}
          </Text>
        </>
      ) : (
        <>
          <Text variant="caption" color="textMuted">
            {t('rules.exercise.instruction')}
          </Text>
          <Questions answer={viewModel.answer} onChange={viewModel.updateAnswer} />
        </>
      )}
    </Screen>
  );
}
