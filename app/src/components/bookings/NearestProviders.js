import { View } from 'react-native';
import { formatPhone } from '#domain/accounts/accounts.js';
import { useNearestProvidersQuery } from '../../redux/api/providersApi';
import { Field, Icon, Notice, QueryView, Row, Skeleton } from '../kit';

const describe = ({ distanceKm, locality, phoneE164 }) =>
  [`${distanceKm.toFixed(1)} km · ${locality}`, phoneE164 && formatPhone(phoneE164)]
    .filter(Boolean)
    .join('\n');

function Choices({ providers, chosenId, onChoose }) {
  if (providers.length === 0) {
    return <Notice>Nobody on the list does this work nearby. Type a name instead.</Notice>;
  }
  return (
    <View role="radiogroup" aria-label="Nearest providers">
      {providers.map((provider) => {
        const isChosen = provider.id === chosenId;
        return (
          <Row
            key={provider.id}
            role="radio"
            aria-checked={isChosen}
            title={provider.name}
            detail={describe(provider)}
            trailing={
              <Icon
                name={isChosen ? 'check-circle' : 'circle'}
                size={22}
                color={isChosen ? 'brand' : 'outline'}
              />
            }
            onPress={() => onChoose(provider)}
          />
        );
      })}
    </View>
  );
}

export function NearestProviders({ bookingId, ...choice }) {
  return (
    <Field label="Nearest providers">
      <QueryView query={useNearestProvidersQuery(bookingId)} skeleton={<Skeleton />}>
        {({ items }) => <Choices providers={items} {...choice} />}
      </QueryView>
    </Field>
  );
}
