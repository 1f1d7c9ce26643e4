import {useEffect, useRef} from 'react';
import {type ScrollView, View} from 'react-native';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Diagram} from 'components/RulesFigure/Diagram';
import {END_DRAWING_HEIGHT, EndDrawing} from 'components/RulesFigure/EndDrawing';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {AnswerOptions} from './AnswerOptions';
import {describeEnd, explainScore} from './describeEnd';
import {END_COUNT} from './exerciseEnds';
import {ExerciseResult} from './ExerciseResult';
import {Feedback} from './Feedback';
import {useStyles} from './styles';
import {type Answer, useRulesExerciseViewModel} from './useRulesExerciseViewModel';

const POINT_OPTIONS = [1, 2, 3].map(value => ({value, label: String(value)}));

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
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [isChecked]);

  if (viewModel.isFinished) {
    return <ExerciseResult outcomes={viewModel.outcomes} onRestart={viewModel.restartExercise} />;
  }
  return (
    <Screen
      scrollProps={{ref: scrollViewRef}}
      header={
        <Header
          title={t('rules.exercise.title')}
          actions={
            <Text variant="label" color="textMuted" style={styles.endNumber}>
              {t('rules.numberOfTotal', {number: endIndex + 1, total: END_COUNT})}
            </Text>
          }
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
