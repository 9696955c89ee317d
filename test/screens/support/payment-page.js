import { openAuthSessionAsync } from 'expo-web-browser';
import { answerPage } from '../../support/payments.js';

/** On the next page that the app opens, the payer gives this `outcome`, and is sent back. */
export const willAnswer = (outcome, card) =>
  openAuthSessionAsync.mockImplementationOnce(async (url, appLink) => {
    const returnPage = await (await answerPage({ action: { url } }, outcome, card)).text();
    expect(returnPage).toContain(`href="${appLink}`);
    return { type: 'success', url: appLink };
  });

/** The browser closes with nothing done, though it may claim otherwise. */
export const willClose = (type = 'cancel') => openAuthSessionAsync.mockResolvedValueOnce({ type });

/** Resolves once the next page is open, which the payer then never leaves. */
export const willStay = () =>
  new Promise((opened) => {
    openAuthSessionAsync.mockImplementationOnce(() => new Promise(() => opened()));
  });
