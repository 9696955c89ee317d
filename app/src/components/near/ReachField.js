import { distanceKm } from '#domain/basics/geo.js';
import { circlesMeet, distanceText } from '#domain/search/distances.js';
import { REACH_KM, reachText, usualReachKm } from '#domain/search/near.js';
import { Button, Chips, Field, Notice } from '../kit';

const USUAL_KMS = [1, 2, 3, 5, 8, 12, 20];

function TooFarApart({ places, km, onChange }) {
  const apart = distanceText(distanceKm(...places));
  const enough = usualReachKm(places);
  if (!circlesMeet(places, enough)) {
    return (
      <Notice tone="waiting" title={`These places are ${apart} apart`}>
        {`A search reaches ${REACH_KM.max} km at most. Remove one of them.`}
      </Notice>
    );
  }
  return (
    <>
      <Notice tone="waiting" title={`These places are ${apart} apart`}>
        {`Nowhere is within ${reachText(km)} of both.`}
      </Notice>
      <Button
        kind="secondary"
        isSmall
        title={`Use ${reachText(enough)}`}
        className="self-start"
        onPress={() => onChange(enough)}
      />
    </>
  );
}

/** How far from the places a search reaches. */
export function ReachField({ places, km, onChange }) {
  const kms = [...new Set([...USUAL_KMS, usualReachKm(places), km])].sort((a, b) => a - b);
  const label = places.length > 1 ? 'Distance from each' : 'Distance';
  return (
    <Field label={label} hint="In a straight line. The road will be longer.">
      <Chips
        label={label}
        // With a unit, since an object puts keys that are whole numbers before the others.
        options={Object.fromEntries(kms.map((one) => [`${one} km`, reachText(one)]))}
        value={`${km} km`}
        onChange={(words) => onChange(parseFloat(words))}
      />
      {!circlesMeet(places, km) && <TooFarApart {...{ places, km, onChange }} />}
    </Field>
  );
}
