import en from '../../../server/content/rules/en.json';
import fr from '../../../server/content/rules/fr.json';
import manifest from '../../../server/content/rules/manifest.json';
import nl from '../../../server/content/rules/nl.json';
import type {Rules} from './types';

/** Tests validate these files, so the app does not spend its start-up on it. */
export const bundledRules = {revision: manifest.revision, rulebooks: {en, nl, fr}} as Rules;
