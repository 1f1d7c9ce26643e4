import Joi from 'joi';
import type {Block, Chapter, FigureName, Rules} from './types';

export const FIGURE_NAMES: FigureName[] = [
  'throw',
  'formats',
  'equipment',
  'lane',
  'stance',
  'turn',
  'boundary',
  'measuring',
  'tie',
  'counting',
  'trajectories',
  'carreau',
];
export const CHAPTER_ICONS: Chapter['icon'][] = [
  'timer',
  'flag',
  'hand-left',
  'resize',
  'trophy',
  'help-circle',
  'barbell',
  'book',
];

const text = Joi.string();
const texts = Joi.array().items(text);

const BLOCK_FIELDS: Record<Block['type'], Joi.SchemaMap> = {
  paragraph: {text},
  ruling: {text},
  tip: {text},
  appNote: {text},
  steps: {items: texts},
  list: {items: texts},
  facts: {items: Joi.array().items({value: text, label: text})},
  figure: {name: Joi.valid(...FIGURE_NAMES), caption: text, description: text, legend: texts},
  drill: {setup: text, goal: text, mistake: text},
  exercise: {},
};

const block = Joi.alternatives(
  Object.entries(BLOCK_FIELDS).map(([type, fields]) => Joi.object({type, ...fields})),
);

const section = Joi.object({
  id: text,
  title: text,
  articles: Joi.array().items(Joi.number()),
  keywords: texts,
  blocks: Joi.array().items(block).min(1),
});

const chapter = Joi.object({
  id: text,
  icon: Joi.valid(...CHAPTER_ICONS),
  layout: Joi.valid('article', 'cards'),
  title: text,
  summary: text,
  introduction: text,
  sections: Joi.array().items(section).min(1).unique('id'),
});

const rulebook = Joi.object({
  edition: text,
  chapters: Joi.array().items(chapter).min(1).unique('id'),
  search: {
    stopWords: texts,
    synonyms: Joi.array().items({terms: texts, aliases: texts}),
    suggestions: texts,
  },
});

const rulesSchema = Joi.object<Rules>({
  revision: Joi.number().integer(),
  rulebooks: {en: rulebook, nl: rulebook, fr: rulebook},
}).prefs({presence: 'required', convert: false, allowUnknown: true});

/** Returns undefined unless this app version can render all of `data`. Unknown fields are allowed. */
export function parseRules(data: unknown): Rules | undefined {
  const {error, value} = rulesSchema.validate(data);
  return error ? undefined : value;
}
