import { PAYING_ON_THE_WEB } from '#domain/payments/lifecycle.js';

/** The page takes this tab, since a browser blocks a new one that opens after the server's answer. */
export async function openPaymentPage(url) {
  sessionStorage.setItem(PAYING_ON_THE_WEB, 'yes');
  window.location.assign(url);
}
