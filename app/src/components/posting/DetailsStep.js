import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { appliesTo } from '#domain/listings/facts.js';
import { FieldSection } from '../kit';
import { FactField } from './FactField';
import { PriceGuide } from './PriceGuide';
import { DETAILS } from './steps';

export function DetailsStep({ control, listingId }) {
  const [type, purpose] = useWatch({ control, name: ['type', 'purpose'] });
  const offer = { type, purpose };
  return DETAILS.map(({ title, facts }) => (
    <FieldSection key={title} title={title}>
      {facts
        .filter((fact) => appliesTo(fact, offer))
        .map((fact) => (
          <Fragment key={fact.name}>
            <FactField {...{ control, fact, offer }} />
            {fact.name === 'price' && <PriceGuide {...{ control, listingId }} />}
          </Fragment>
        ))}
    </FieldSection>
  ));
}
