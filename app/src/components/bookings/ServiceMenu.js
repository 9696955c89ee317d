import { View } from 'react-native';
import { CATEGORIES, HOME_SERVICES } from '#domain/bookings/categories.js';
import { Avatar, Body, Row, Text, Tiles } from '../kit';

const TILES = Object.entries(HOME_SERVICES).map(([key, { name, icon, detail }]) => ({
  key,
  title: name,
  icon,
  detail,
}));

const Offer = ({ service: { name, icon, detail }, onPress }) => (
  <Row leading={<Avatar icon={icon} />} title={name} detail={detail} onPress={onPress} />
);

export function ServiceMenu({ onChoose }) {
  return (
    <Body>
      <Text color="muted">
        Pick a time and get a quote. Nothing is owed until you accept it, and you pay the provider
        directly.
      </Text>
      <Tiles label="Home services" tiles={TILES} onPress={onChoose} />
      <View>
        <Offer service={CATEGORIES.interior} onPress={() => onChoose('interior')} />
        <Offer
          service={CATEGORIES.property_management}
          onPress={() => onChoose('property_management')}
        />
      </View>
    </Body>
  );
}
