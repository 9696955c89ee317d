import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitOf } from '#domain/enquiries/fit.js';
import { HOUSEHOLDS } from '#domain/enquiries/introductions.js';
import { HOUSEHOLD_CHOICES } from '#domain/listings/kinds.js';

const TODAY = '2027-03-10';
const PICKY = { welcomes: ['families'], amenities: ['pet_friendly'], availableFrom: '2027-04-01' };

test('a household is any that a listing can welcome', () => {
  assert.deepEqual(Object.keys(HOUSEHOLDS).sort(), Object.keys(HOUSEHOLD_CHOICES).sort());
});

test('only what both sides have stated is compared', () => {
  for (const [introduction, listing, verdict] of [
    [null, PICKY, 'unknown'],
    [{ household: 'students', hasPets: true, moveIn: '2027-03-11' }, { welcomes: [] }, 'unknown'],
    [{ hasPets: true }, { amenities: ['lift'] }, 'unknown'],
    [{ hasPets: true }, PICKY, 'fits'],
    [{ moveIn: '2027-04-01' }, PICKY, 'fits'],
    [{ moveIn: '2027-03-31' }, PICKY, 'differs'],
    [{ moveIn: '2027-03-09' }, PICKY, 'unknown'],
    [{ moveIn: '2027-03-11' }, { availableFrom: '2027-03-01' }, 'unknown'],
    [{ household: 'families' }, PICKY, 'fits'],
    [{ household: 'students', hasPets: true }, PICKY, 'differs'],
  ]) {
    assert.equal(
      fitOf(introduction, listing, TODAY).verdict,
      verdict,
      JSON.stringify(introduction),
    );
  }
});
