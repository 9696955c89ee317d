import { formatRupeesShort } from '#domain/basics/rupees.js';
import {
  BAND,
  BAND_CAPTION,
  BAND_FIGURES,
  bandTitle,
  positionOnBand,
} from '#domain/estimates/band.js';
import { comparisonText } from '#domain/estimates/market.js';
import { wholeCostOf } from '#domain/listings/cost-wording.js';
import { html } from '../../../plumbing/http/pages.js';

/** @param {{ label: string, value: string }[]} facts */
export const rows = (facts, kind) =>
  html`<dl class="${kind}">
    ${facts.map(
      ({ label, value }) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;

const percent = (share) => `${share.toFixed(1)}%`;

function band(listing, { market, comparedBy }) {
  const figures = Object.entries(BAND_FIGURES).map(([name, label]) => ({
    label,
    value: formatRupeesShort(market[name]),
  }));
  const at = positionOnBand(listing.price, market);
  return html`<div class="box">
    <div>
      <h3>${bandTitle(listing, market)}</h3>
      <p class="caption">${BAND_CAPTION}</p>
    </div>
    <div
      class="band"
      aria-hidden="true"
      style="--start: ${percent(BAND.start)}; --width: ${percent(BAND.width)}; --at: ${percent(at)}"
    >
      <b>${formatRupeesShort(listing.price)}</b><i></i>
    </div>
    ${rows(figures, 'figures')}
    <p class="caption">${comparisonText(comparedBy, listing)}</p>
  </div>`;
}

/** The whole cost, and the price's place in its market if there is enough to tell. */
export function costs(listing, marketView) {
  const { charges, totals, note } = wholeCostOf(listing);
  const sums = Object.entries(totals).map(([label, value]) => ({ label, value }));
  return html`<div class="box">
      ${rows(charges, 'charges')} ${rows(sums, 'totals')}
      <p class="caption">${note}</p>
    </div>
    ${marketView.market && band(listing, marketView)}`;
}
