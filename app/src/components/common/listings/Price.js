import { formatRupeesShort } from '#domain/basics/rupees.js';
import { periodText } from '#domain/listings/wording.js';
import { Text } from '../../kit';

/** A card's price, with a quieter "/ month" after a rent. */
export function Price({ listing, variant, periodVariant }) {
  return (
    <Text variant={variant} weight="bold">
      {formatRupeesShort(listing.price)}
      <Text variant={periodVariant} color="muted">
        {periodText(listing)}
      </Text>
    </Text>
  );
}
