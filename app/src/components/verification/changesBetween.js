import { distanceKm } from '#domain/basics/geo.js';
import { capitalise, groupDigits } from '#domain/basics/words.js';
import { changedFields } from '#domain/listings/changes.js';
import { ALL_FACTS, factLabel, valueText } from '#domain/listings/facts.js';

function photoChange({ photos: was }, { photos: now }) {
  const added = now.filter((url) => !was.includes(url)).length;
  const removed = was.length + added - now.length;
  const parts = [
    added && `${added} added`,
    removed && `${removed} removed`,
    was[0] !== now[0] && 'new cover',
  ];
  return capitalise(parts.filter(Boolean).join(', ') || 'reordered');
}

const pinChange = (before, after) =>
  `Moved ${groupDigits(Math.ceil(distanceKm(before, after) * 1000))} m`;

/** @returns {{ label: string, was?: string, now: string }[]} */
export function changesBetween(before, after) {
  const changed = new Set(changedFields(before, after));
  const valueChange = (fact) => ({
    label: factLabel(fact, after),
    was: valueText(fact, before) ?? 'Not stated',
    now: valueText(fact, after) ?? 'Not stated',
  });
  return [
    ...ALL_FACTS.filter(({ name, text }) => text && changed.has(name)).map(valueChange),
    changed.has('photos') && { label: 'Photos', now: photoChange(before, after) },
    (changed.has('lat') || changed.has('lng')) && { label: 'Pin', now: pinChange(before, after) },
  ].filter(Boolean);
}
