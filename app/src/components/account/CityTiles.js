import { CITIES } from '#domain/basics/cities.js';
import { Section, Tiles } from '../kit';

const CITY_ICONS = {
  bangalore: 'tree-outline',
  mumbai: 'bridge',
  delhi: 'bank-outline',
  chennai: 'lighthouse',
  hyderabad: 'diamond-stone',
  pune: 'castle',
  gurgaon: 'city-variant-outline',
  noida: 'office-building-outline',
  greater_noida: 'flag-checkered',
  faridabad: 'factory',
  ghaziabad: 'train',
};

const TILES = CITIES.map(({ id, name }) => ({ key: id, title: name, icon: CITY_ICONS[id] }));

export const CityTiles = ({ value, onPress }) => (
  <Section title="Which city?">
    <Tiles label="City" tiles={TILES} value={value} onPress={onPress} />
  </Section>
);
