import type english from '../en/rules';
import type {Translation} from '../types';

export default {
  search: {
    placeholder: 'Chercher une règle',
    resultCount: {
      one: '{{count}} résultat',
      other: '{{count}} résultats',
    },
    emptyTitle: 'Aucun résultat',
    emptyMessage: 'Essayez un autre mot ou une de ces suggestions.',
  },
  continueReading: 'Reprendre la lecture',
  numberOfTotal: '{{number}} sur {{total}}',
  updated: {
    title: 'Les règles ont été mises à jour',
    message: 'Ce chapitre a été déplacé. Lancez une recherche ou parcourez la liste.',
  },
  sections: 'Dans ce chapitre',
  next: 'Suite : {{title}}',
  allChapters: 'Tous les chapitres',
  articles: {
    one: 'Article {{numbers}}',
    other: 'Articles {{numbers}}',
  },
  appNote: 'Propre à Carreau\u00a0:\n{{text}}',
  drill: {
    setup: 'Mise en place',
    goal: 'Objectif',
    mistake: 'Erreur fréquente',
  },
  figures: {
    boulesEach: '{{number}} boules chacun',
    bouleDiameter: '70,5–80 mm',
    inside: 'Dedans',
    onEdge: 'Sur le bord',
    lifted: 'Pied levé',
    plays: '{{team}} joue',
    playsAgain: '{{team}} rejoue',
    inPlay: 'EN JEU',
    out: 'DEHORS',
  },
  exercise: {
    title: 'Qui marque ?',
    summary: 'Exercez votre œil sur quelques mènes',
    instruction: 'Tout est joué. Les cercles sont espacés de 5\u00a0cm.',
    teamQuestion: 'Quelle équipe marque ?',
    pointsQuestion: 'Combien de points ?',
    team: 'Équipe {{team}}',
    nobody: 'Personne',
    check: 'Vérifier',
    nextEnd: 'Mène suivante',
    showResult: 'Voir mon résultat',
    correct: 'Bien vu',
    incorrect: 'Pas tout à fait',
    scores: {
      one: 'L’équipe {{team}} marque {{count}} point : une seule boule est plus proche que la meilleure boule adverse.',
      other:
        'L’équipe {{team}} marque {{count}} points : {{count}} de ses boules sont plus proches que la meilleure boule adverse.',
    },
    tie: 'Personne ne marque : les deux meilleures boules sont à {{distance}}\u00a0cm du but, la mène est donc nulle.',
    deadBoule: 'Une boule entièrement derrière la ligne est nulle, même toute proche.',
    distances: 'L’équipe {{team}} est à {{distances}}\u00a0cm du but.',
    overLine: 'La boule de l’équipe {{team}} à {{distance}}\u00a0cm est derrière la ligne.',
    result: '{{correct}} sur {{total}}',
    perfect: 'Vous avez l’œil d’un arbitre.',
    advice:
      'Repérez la meilleure boule de l’équipe qui n’a pas le point, puis comptez celles qui font mieux.',
    restart: 'Recommencer',
  },
  errors: {},
} satisfies Translation<typeof english>;
