import { formatRupeesShort } from '#domain/basics/rupees.js';
import { Pill } from '../../kit';

/** How far a price has fallen, or nothing if it has not. */
export function DropPill({ drop }) {
  if (!drop) return null;
  return <Pill tone="info" icon="trending-down" label={`Down ${formatRupeesShort(drop)}`} />;
}
