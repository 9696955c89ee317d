import { formatRupeesShort } from '#domain/basics/rupees.js';
import { periodText } from '#domain/listings/wording.js';
import { Text } from '../../kit';

/** A card's price, with a quieter "/ month" after a rent. */
export function Price({ listing, variant }) {
  return (
    <Text variant={variant} weight="bold">
      {formatRupeesShort(listing.price)}
      <Text color="muted">{periodText(listing)}</Text>
    </Text>
  );
}
