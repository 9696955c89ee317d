const WORDS_IN_VALUES = /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m|rs|inr/gi;
const VALUE = /^(?=.*\d)[\d\s.,:/()%₹$et+-]+$|^(true|false)$/i;

/** A spreadsheet would drop the zeros of cheque 000123, and read flat 12/3 or "Jan 27" as a date. */
export const asText = (typed) =>
  typed && VALUE.test(typed.replace(WORDS_IN_VALUES, '')) ? `'${typed}` : typed;

export const partiesOf = ({ tenantName, landlordName, address }) => ({
  tenant: asText(tenantName),
  landlord: asText(landlordName),
  property: asText(address),
});
