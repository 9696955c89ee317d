import { isCommercial } from '../listings/kinds.js';

export const PAYMENT_CATEGORIES = {
  rent: 'Rent',
  education: 'Education fees',
  token_deposit: 'Token or deposit',
  maintenance: 'Maintenance',
};

/** Whether rent can be paid straight from this listing, as it can for a shop or an office. */
export const takesRent = ({ purpose, type }) => purpose === 'rent' && isCommercial(type);
