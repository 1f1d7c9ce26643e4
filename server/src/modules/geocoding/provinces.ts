import type {Language} from '../../http/schemas.ts';

/** By GeoNames code: `admin1` in the Netherlands, `admin2` in Belgium. */
export const PROVINCE_NAMES: Record<string, Record<Language, string>> = {
  '01': {en: 'Drenthe', nl: 'Drenthe', fr: 'Drenthe'},
  '02': {en: 'Friesland', nl: 'Friesland', fr: 'Frise'},
  '03': {en: 'Gelderland', nl: 'Gelderland', fr: 'Gueldre'},
  '04': {en: 'Groningen', nl: 'Groningen', fr: 'Groningue'},
  '05': {en: 'Limburg', nl: 'Limburg', fr: 'Limbourg'},
  '06': {en: 'North Brabant', nl: 'Noord-Brabant', fr: 'Brabant-Septentrional'},
  '07': {en: 'North Holland', nl: 'Noord-Holland', fr: 'Hollande-Septentrionale'},
  '09': {en: 'Utrecht', nl: 'Utrecht', fr: 'Utrecht'},
  '10': {en: 'Zeeland', nl: 'Zeeland', fr: 'Zélande'},
  '11': {en: 'South Holland', nl: 'Zuid-Holland', fr: 'Hollande-Méridionale'},
  '15': {en: 'Overijssel', nl: 'Overijssel', fr: 'Overijssel'},
  '16': {en: 'Flevoland', nl: 'Flevoland', fr: 'Flevoland'},
  BRU: {en: 'Brussels-Capital', nl: 'Brussels Gewest', fr: 'Bruxelles-Capitale'},
  VAN: {en: 'Antwerp', nl: 'Antwerpen', fr: 'Anvers'},
  VBR: {en: 'Flemish Brabant', nl: 'Vlaams-Brabant', fr: 'Brabant flamand'},
  VLI: {en: 'Limburg', nl: 'Limburg', fr: 'Limbourg'},
  VOV: {en: 'East Flanders', nl: 'Oost-Vlaanderen', fr: 'Flandre-Orientale'},
  VWV: {en: 'West Flanders', nl: 'West-Vlaanderen', fr: 'Flandre-Occidentale'},
  WBR: {en: 'Walloon Brabant', nl: 'Waals-Brabant', fr: 'Brabant wallon'},
  WHT: {en: 'Hainaut', nl: 'Henegouwen', fr: 'Hainaut'},
  WLG: {en: 'Liège', nl: 'Luik', fr: 'Liège'},
  WLX: {en: 'Luxembourg', nl: 'Luxemburg', fr: 'Luxembourg'},
  WNA: {en: 'Namur', nl: 'Namen', fr: 'Namur'},
};
