import type english from '../en/rules';
import type {Translation} from '../types';

export default {
  search: {
    placeholder: 'Zoek in de regels',
    resultCount: {
      one: '{{count}} resultaat',
      other: '{{count}} resultaten',
    },
    emptyTitle: 'Niets gevonden',
    emptyMessage: 'Probeer een ander woord, of een van deze.',
  },
  continueReading: 'Verder lezen',
  numberOfTotal: '{{number}} van {{total}}',
  updated: {
    title: 'De regels zijn bijgewerkt',
    message: 'Dit hoofdstuk is verplaatst. Zoek het op of kies er een uit de lijst.',
  },
  sections: 'In dit hoofdstuk',
  next: 'Volgende: {{title}}',
  allChapters: 'Alle hoofdstukken',
  articles: {
    one: 'Artikel {{numbers}}',
    other: 'Artikelen {{numbers}}',
  },
  appNote: 'Anders in Carreau:\n{{text}}',
  drill: {
    setup: 'Opstelling',
    goal: 'Doel',
    mistake: 'Veelgemaakte fout',
  },
  figures: {
    boulesEach: '{{number}} boules elk',
    bouleDiameter: '70,5–80 mm',
    inside: 'Erin',
    onEdge: 'Op de rand',
    lifted: 'Voet omhoog',
    plays: '{{team}} speelt',
    playsAgain: 'Weer {{team}}',
    inPlay: 'IN',
    out: 'UIT',
  },
  exercise: {
    title: 'Wie scoort?',
    summary: 'Test je oog op een paar mènes',
    instruction: 'Alle boules zijn gespeeld. De ringen liggen 5\u00a0cm uit elkaar.',
    teamQuestion: 'Welk team scoort?',
    pointsQuestion: 'Hoeveel punten?',
    team: 'Team {{team}}',
    nobody: 'Niemand',
    check: 'Controleer',
    nextEnd: 'Volgende mène',
    showResult: 'Bekijk je resultaat',
    correct: 'Goed gezien',
    incorrect: 'Net niet',
    scores: {
      one: 'Team {{team}} scoort {{count}} punt: maar één boule ligt dichterbij dan de beste van de tegenstander.',
      other:
        'Team {{team}} scoort {{count}} punten: {{count}} boules liggen dichterbij dan de beste van de tegenstander.',
    },
    tie: 'Niemand scoort: beide beste boules liggen op {{distance}}\u00a0cm van het but, dus de mène is onbeslist.',
    deadBoule: 'Een boule die helemaal over de lijn ligt, is dood, hoe dichtbij hij ook ligt.',
    distances: 'Team {{team}} ligt op {{distances}}\u00a0cm van het but.',
    overLine: 'De boule van team {{team}} op {{distance}}\u00a0cm ligt over de lijn.',
    result: '{{correct}} van de {{total}} goed',
    perfect: 'Je hebt het oog van een scheidsrechter.',
    advice: 'Zoek de beste boule van het team dat niet op punt ligt en tel wat er dichterbij ligt.',
    restart: 'Nog een keer',
  },
  errors: {},
} satisfies Translation<typeof english>;
