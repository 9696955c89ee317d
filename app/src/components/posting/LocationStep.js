import { PlaceFields } from '../common/place/PlaceFields';
import { Section, Text } from '../kit';
import { FromAd } from './ad/FromAd';

export function LocationStep({ form }) {
  return (
    <>
      <Section title="Where is it?">
        <Text color="muted" className="-mt-2">
          Everyone sees the locality and pin. The address goes only to people who contact you.
        </Text>
      </Section>
      <PlaceFields form={form} Around={FromAd} />
    </>
  );
}
