import { createRequire } from 'node:module';

// Only the table: the package's own look-up calls the network.
const BANK_NAMES = createRequire(import.meta.url)('ifsc/src/banknames.json');

/** The bank behind an IFSC or its first four letters, or null for one that the table lacks. */
export const bankNameOf = (ifsc) => BANK_NAMES[ifsc?.slice(0, 4)] ?? null;

export const withBankName = (payee) => ({ ...payee, bankName: bankNameOf(payee.ifsc) });
