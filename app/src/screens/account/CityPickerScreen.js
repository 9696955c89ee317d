import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatPhone, isOnboarded, onboardingSchema } from '#domain/accounts/accounts.js';
import { CITIES } from '#domain/basics/cities.js';
import {
  Body,
  Button,
  FieldError,
  Screen,
  Section,
  Text,
  TextField,
  Tiles,
} from '../../components/kit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import { useChangeProfileMutation } from '../../redux/api/accountApi';
import { endSession } from '../../redux/session';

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

const citySchema = onboardingSchema.pick({ cityId: true });

function SignedInAs({ user }) {
  const dispatch = useDispatch();
  return (
    <View className="-my-3 flex-row flex-wrap items-center justify-between">
      <Text color="muted" className="shrink">{`Signed in as ${formatPhone(user.phoneE164)}`}</Text>
      <Button kind="quiet" isSmall title="Sign out" onPress={() => dispatch(endSession())} />
    </View>
  );
}

export function CityPickerScreen({ navigation }) {
  const user = useUser();
  const isFirstUse = !isOnboarded(user);
  const [changeProfile] = useChangeProfileMutation();
  const form = useSchemaForm(isFirstUse ? onboardingSchema : citySchema, {
    cityId: user.cityId,
    ...(isFirstUse && { name: user.name ?? '' }),
  });
  const { field: city, fieldState } = useController({ control: form.control, name: 'cityId' });

  const save = form.submit(async (profile) => {
    await changeProfile(profile).unwrap();
    if (!isFirstUse) navigation.goBack();
  });

  return (
    <Screen title={isFirstUse ? 'Welcome to Chaabi' : 'Change city'} isRoot={isFirstUse}>
      <Body
        footer={
          <>
            <FieldError message={fieldState.error?.message} />
            <Button title="Continue" writes isBusy={form.isSubmitting} onPress={save} />
          </>
        }
      >
        {isFirstUse && <SignedInAs user={user} />}
        {isFirstUse && (
          <TextField
            control={form.control}
            name="name"
            label="Your name"
            hint="Shown to the people you deal with."
            isRequired
            autoComplete="name"
            autoCapitalize="words"
          />
        )}
        <Section title="Which city?">
          <Tiles label="City" tiles={TILES} value={city.value} onPress={city.onChange} />
        </Section>
      </Body>
    </Screen>
  );
}
