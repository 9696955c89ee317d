import { useNavigation } from '@react-navigation/native';
import { Icon, Text, Touchable } from '../kit';

/** Leads an owner to the figures of a listing that has been live. */
export function StatsLink({ listing: { id, title, verifiedAt } }) {
  const navigation = useNavigation();
  if (!verifiedAt) return null;
  return (
    <Touchable
      label={`How it is doing: ${title}`}
      className="flex-row items-center gap-1.5 web:hover:bg-white"
      onPress={() => navigation.navigate('ListingStats', { id })}
    >
      <Icon name="bar-chart-2" size={15} color="forest" />
      <Text variant="caption" weight="semibold" color="forest">
        How it is doing
      </Text>
    </Touchable>
  );
}
