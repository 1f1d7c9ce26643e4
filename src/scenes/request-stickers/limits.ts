export const REQUEST_LIMITS = {
  quantity: {minimum: 1, maximum: 10},
  recipientName: {minLength: 2, maxLength: 60},
  street: {minLength: 2, maxLength: 80},
  houseNumber: {minLength: 1, maxLength: 20},
  city: {minLength: 2, maxLength: 60},
};
