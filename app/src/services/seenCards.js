// Route params hold only an id, so the card that was pressed waits here for the screen it opens.
let latest;

export function noteCard(card) {
  latest = card;
}

export const forgetCard = () => noteCard(undefined);

/** The card that opened this listing, to draw while the rest of it loads. */
export const seenCard = (id) => (latest?.id === id ? latest : undefined);
