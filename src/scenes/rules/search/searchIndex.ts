import type {Block, Chapter, Rulebook, Section} from 'data/rules/types';
import {listNormalizedWords, normalizeText} from './words';

const FIELD_WEIGHTS = {title: 6, keyword: 4, ruling: 2, body: 1};

export interface SearchEntry {
  chapter: Chapter;
  section: Section;
  ruling: string | undefined;
  /** The section's visible texts, from which a snippet is cut. */
  passages: string[];
  titleWords: string[];
  /** Each word, with the weight of the most important field that holds it. */
  wordWeights: Map<string, number>;
}

export interface SearchIndex {
  entries: SearchEntry[];
  vocabulary: string[];
  stopWords: Set<string>;
  /** A term or alias, and the words of the text that it finds. */
  synonyms: Map<string, string[]>;
}

function listPassages(block: Block): string[] {
  switch (block.type) {
    case 'steps':
    case 'list':
      return block.items;
    case 'facts':
      return block.items.map(fact => `${fact.value} ${fact.label}`);
    case 'figure':
      return [block.caption, ...block.legend];
    case 'drill':
      return [block.setup, block.goal, block.mistake];
    case 'exercise':
      return [];
    default:
      return [block.text];
  }
}

function createEntry(chapter: Chapter, section: Section, stopWords: Set<string>): SearchEntry {
  const [ruling] = section.blocks.filter(block => block.type === 'ruling').flatMap(listPassages);
  // Captions come last, since running text makes a better snippet.
  const passages = [
    ...section.blocks.filter(block => block.type !== 'figure'),
    ...section.blocks.filter(block => block.type === 'figure'),
  ].flatMap(listPassages);
  const listWords = (text: string) =>
    listNormalizedWords(text).filter(word => !stopWords.has(word));
  // In ascending weight, so that a later field overwrites an earlier one.
  const fields = [
    {text: [chapter.title, ...passages].join(' '), weight: FIELD_WEIGHTS.body},
    {text: ruling ?? '', weight: FIELD_WEIGHTS.ruling},
    {text: [...section.keywords, ...section.articles].join(' '), weight: FIELD_WEIGHTS.keyword},
    {text: section.title, weight: FIELD_WEIGHTS.title},
  ];
  const wordWeights = new Map<string, number>();
  for (const {text, weight} of fields) {
    listWords(text).forEach(word => wordWeights.set(word, weight));
  }
  return {chapter, section, ruling, passages, titleWords: listWords(section.title), wordWeights};
}

function createSearchIndex({chapters, search}: Rulebook): SearchIndex {
  const stopWords = new Set(search.stopWords.map(normalizeText));
  const entries = chapters.flatMap(chapter =>
    chapter.sections.map(section => createEntry(chapter, section, stopWords)),
  );
  const synonyms = new Map<string, string[]>();
  for (const {terms, aliases} of search.synonyms) {
    const words = terms.map(normalizeText);
    for (const word of [...words, ...aliases.map(normalizeText)]) {
      synonyms.set(word, [...(synonyms.get(word) ?? []), ...words]);
    }
  }
  const vocabulary = [...new Set(entries.flatMap(entry => [...entry.wordWeights.keys()]))];
  return {entries, vocabulary, stopWords, synonyms};
}

const cachedIndexes = new WeakMap<Rulebook, SearchIndex>();

export function getSearchIndex(rulebook: Rulebook): SearchIndex {
  const index = cachedIndexes.get(rulebook) ?? createSearchIndex(rulebook);
  cachedIndexes.set(rulebook, index);
  return index;
}
