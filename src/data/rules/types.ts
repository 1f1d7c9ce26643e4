import type {Schemas} from 'data/api';

export type Rules = Schemas['Rules'];
/** The rules in one language. */
export type Rulebook = Schemas['Rulebook'];
export type Chapter = Schemas['RulesChapter'];
export type Section = Schemas['RulesSection'];
export type Block = Schemas['RulesBlock'];
export type FigureName = Schemas['RulesFigureName'];
