import type {CountryCode} from '../../http/schemas.ts';

const POSTCODE_PATTERNS = {
  NL: /^(?:NL[\s-]*)?([1-9]\d{3})[\s-]*([A-Z]{2})$/i,
  BE: /^(?:BE?[\s-]*)?([1-9]\d{3})$/i,
};

/** Returns `1234 AB` for NL and `1234` for BE, or undefined when `text` is not a postcode of that country. */
export function normalizePostcode(countryCode: CountryCode, text: string): string | undefined {
  return POSTCODE_PATTERNS[countryCode].exec(text.trim())?.slice(1).join(' ').toUpperCase();
}
