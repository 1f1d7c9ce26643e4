import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {findWinner, type Score} from 'data/realtime/liveGame/score';
import {useAppSelector} from 'data/store';
import {useTranslation} from 'i18n';
import {useServices} from 'services';

/** Keeps the screen awake, and reports each change of `score` by haptic and by voice. */
export function ScoreFeedback({score}: {score: Score}) {
  const {haptics, speech, keepAwake} = useServices();
  const {t, language} = useTranslation();
  const isScoreSpoken = useAppSelector(state => state.preferences.isScoreSpoken);
  const description = t('games.score', score);
  const reportedScore = useRef(score);

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );

  const reportChange = useEffectEvent(() => {
    if (reportedScore.current.A === score.A && reportedScore.current.B === score.B) {
      return;
    }
    reportedScore.current = score;
    const team = findWinner(score);
    const message = team ? `${description}. ${t('games.summary.teamWon', {team})}` : description;
    haptics.trigger(team ? 'success' : 'impact');
    if (isScoreSpoken) {
      speech.speak(message, language);
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  });
  useEffect(() => reportChange(), [score.A, score.B]);

  return null;
}
