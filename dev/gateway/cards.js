export const CREDIT_CARD = {
  number: '4111111111111111',
  expiry: '12/60',
  cvv: '123',
  name: 'Test Card',
};
export const DEBIT_CARD = { ...CREDIT_CARD, number: '4000056655665556' };
export const CARD_WITH_BANK_STEP = { ...CREDIT_CARD, number: '4000000000003220' };
