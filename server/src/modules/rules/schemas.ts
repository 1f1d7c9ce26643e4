import {z} from 'zod';

const textSchema = z.string().min(1);
const textListSchema = z.array(textSchema).min(1);
const slugSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);

/** The diagrams that the app draws. An app version that lacks one ignores the whole revision. */
const figureNameSchema = z
  .enum([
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
  ])
  .meta({id: 'RulesFigureName'});

const blockSchema = z
  .discriminatedUnion('type', [
    z.strictObject({type: z.enum(['paragraph', 'ruling', 'tip', 'appNote']), text: textSchema}),
    z.strictObject({type: z.enum(['steps', 'list']), items: textListSchema}),
    z.strictObject({
      type: z.literal('facts'),
      items: z.array(z.strictObject({value: textSchema, label: textSchema})).min(1),
    }),
    z.strictObject({
      type: z.literal('figure'),
      name: figureNameSchema,
      caption: textSchema,
      description: textSchema.describe('The text alternative'),
      legend: z.array(textSchema).describe("Explains the figure's numbered markers, in order"),
    }),
    z.strictObject({
      type: z.literal('drill'),
      setup: textSchema,
      goal: textSchema,
      mistake: textSchema,
    }),
    z.strictObject({type: z.literal('exercise')}),
  ])
  .meta({id: 'RulesBlock'});

const sectionSchema = z
  .strictObject({
    id: slugSchema,
    title: textSchema,
    articles: z.array(z.int().min(1)),
    keywords: z.array(textSchema).describe('Searched but not shown'),
    blocks: z.array(blockSchema).min(1),
  })
  .meta({id: 'RulesSection'});

function hasUniqueIds(items: {id: string}[]): boolean {
  return new Set(items.map(item => item.id)).size === items.length;
}

const chapterSchema = z
  .strictObject({
    id: slugSchema,
    icon: z.enum([
      'timer',
      'flag',
      'hand-left',
      'resize',
      'trophy',
      'help-circle',
      'barbell',
      'book',
    ]),
    layout: z.enum(['article', 'cards']),
    title: textSchema,
    summary: textSchema,
    introduction: textSchema,
    sections: z.array(sectionSchema).min(1).refine(hasUniqueIds, 'Section ids must be unique'),
  })
  .meta({id: 'RulesChapter'});

const rulebookSchema = z
  .strictObject({
    edition: textSchema,
    chapters: z.array(chapterSchema).min(1).refine(hasUniqueIds, 'Chapter ids must be unique'),
    search: z.strictObject({
      stopWords: z.array(textSchema),
      synonyms: z.array(
        z.strictObject({
          terms: textListSchema.describe('Words of the text that find each other'),
          aliases: z.array(textSchema).describe('Words that find the terms, but not themselves'),
        }),
      ),
      suggestions: z.array(textSchema),
    }),
  })
  .meta({id: 'Rulebook'});

export const rulesSchema = z
  .strictObject({
    revision: z.int().min(1),
    rulebooks: z.strictObject({en: rulebookSchema, nl: rulebookSchema, fr: rulebookSchema}),
  })
  .meta({id: 'Rules'});

export type Rules = z.infer<typeof rulesSchema>;
