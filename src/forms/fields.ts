import Joi from 'joi';

/** Counts as the server does: code points of the composed, trimmed text with white space collapsed. */
export function countCharacters(text: string): number {
  return [...text.normalize().replace(/\s+/g, ' ').trim()].length;
}

export interface LengthLimits {
  minLength: number;
  maxLength: number;
}

export function createTextField({minLength, maxLength}: LengthLimits): Joi.StringSchema {
  const field = Joi.string()
    .trim()
    .custom((text: string, helpers) => {
      const length = countCharacters(text);
      if (length < minLength) {
        return helpers.error('string.min', {limit: minLength});
      }
      return length > maxLength ? helpers.error('string.max', {limit: maxLength}) : text;
    });
  return minLength === 0 ? field.allow('') : field;
}

export const DISPLAY_NAME_LIMITS = {minLength: 2, maxLength: 30};

/** Both accept any case and spacing, and the country prefix that people write: `1073cz`, `B-9000`. */
export const POSTCODE_PATTERNS = {
  NL: /^(?:NL[\s-]*)?([1-9]\d{3})[\s-]*([A-Z]{2})$/i,
  BE: /^(?:BE?[\s-]*)?([1-9]\d{3})$/i,
};

/** Checked against the form's `countryCode` field. */
export const postcodeField = Joi.when('countryCode', {
  is: 'BE',
  then: Joi.string().trim().pattern(POSTCODE_PATTERNS.BE, 'common.validation.postcodeBE'),
  otherwise: Joi.string().trim().pattern(POSTCODE_PATTERNS.NL, 'common.validation.postcodeNL'),
});
