export const LOCATION_LIMITS = {
  name: {minLength: 2, maxLength: 80},
  address: {minLength: 2, maxLength: 120},
  city: {minLength: 2, maxLength: 80},
  courtCount: {minimum: 1, maximum: 50},
};

export const REPORT_COMMENT_LIMITS = {minLength: 0, maxLength: 500};
