// How the chips read that take more than the labels of what was chosen.
import { MEAL_CHOICES } from './kinds.js';

export function floorsText(_, { floorMin, floorMax }) {
  if (floorMin === '1' && !floorMax) return 'Not ground floor';
  if (floorMax === '0' && (floorMin ?? '0') === '0') return 'Ground floor';
  if (floorMin === floorMax) return `Floor ${floorMin}`;
  if (floorMin && floorMax) return `Floors ${floorMin} to ${floorMax}`;
  return floorMin ? `Floor ${floorMin} or higher` : `Floor ${floorMax} or lower`;
}

export const mealsText = (chosen, { meals }) =>
  meals.split(',').length === Object.keys(MEAL_CHOICES).length
    ? 'With meals'
    : `With ${chosen.toLowerCase().replace(', ', ' or ')}`;

export const depositLimitText = (amount, { depositMax }) =>
  depositMax === '0' ? 'No deposit' : `Deposit up to ${amount}`;
