import {useState} from 'react';
import {calculateEndScore, type Team} from 'components/RulesFigure/endLayout';
import {useServices} from 'services';
import {createExerciseEnd, END_COUNT} from './exerciseEnds';

export interface Answer {
  team?: Team | 'nobody';
  points?: number;
}

export function useRulesExerciseViewModel() {
  const {haptics} = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [endIndex, setEndIndex] = useState(0);
  const [answer, setAnswer] = useState<Answer>({});
  /** Whether each checked answer was correct, by end index. */
  const [outcomes, setOutcomes] = useState<boolean[]>([]);
  const layout = createExerciseEnd(attemptIndex, endIndex);

  return {
    layout,
    endIndex,
    answer,
    outcomes,
    /** Undefined until the answer is checked. */
    isCorrect: outcomes[endIndex],
    isAnswerComplete: answer.team === 'nobody' || Boolean(answer.team && answer.points),
    isLastEnd: endIndex === END_COUNT - 1,
    isFinished: endIndex === END_COUNT,
    updateAnswer(change: Answer) {
      haptics.trigger('selection');
      setAnswer({...answer, ...change});
    },
    checkAnswer() {
      const {team, scoringBoules} = calculateEndScore(layout);
      const isCorrect = team
        ? answer.team === team && answer.points === scoringBoules.length
        : answer.team === 'nobody';
      haptics.trigger(isCorrect ? 'success' : 'error');
      setOutcomes([...outcomes, isCorrect]);
    },
    advanceEnd() {
      setAnswer({});
      setEndIndex(endIndex + 1);
    },
    restartExercise() {
      setAttemptIndex(attemptIndex + 1);
      setEndIndex(0);
      setOutcomes([]);
    },
  };
}
