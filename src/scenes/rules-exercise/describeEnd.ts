import {calculateEndScore, type EndLayout, isDeadBoule} from 'components/RulesFigure/endLayout';
import type {Translate} from 'i18n';

/** The diagram's text alternative: enough to count the end, without giving the answer. */
export function describeEnd(layout: EndLayout, t: Translate): string {
  const teamSentences = (['A', 'B'] as const).map(team =>
    t('rules.exercise.distances', {
      team,
      distances: layout.boules
        .filter(boule => boule.team === team)
        .map(boule => boule.distanceCm)
        .sort((left, right) => left - right)
        .join(', '),
    }),
  );
  const deadBouleSentences = layout.boules
    .filter(boule => isDeadBoule(boule, layout))
    .map(({team, distanceCm}) => t('rules.exercise.overLine', {team, distance: distanceCm}));
  return [...teamSentences, ...deadBouleSentences].join(' ');
}

export function explainScore(layout: EndLayout, t: Translate): string {
  const {team, scoringBoules, thresholdCm} = calculateEndScore(layout);
  const explanation = team
    ? t('rules.exercise.scores', {team, count: scoringBoules.length})
    : t('rules.exercise.tie', {distance: thresholdCm});
  return layout.boules.some(boule => isDeadBoule(boule, layout))
    ? `${explanation} ${t('rules.exercise.deadBoule')}`
    : explanation;
}
