import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatPhone, isOnboarded, onboardingSchema } from '#domain/accounts/accounts.js';
import { CityTiles } from '../../components/account/CityTiles';
import { Body, Button, FieldError, Screen, Text, TextField } from '../../components/kit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUser } from '../../hooks/useUser';
import { useChangeProfileMutation } from '../../redux/api/accountApi';
import { endSession } from '../../redux/session';
import { guestCityChosen, selectGuestCityId } from '../../redux/slices/guestSlice';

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

function ProfileCity({ user, navigation }) {
  const guestCityId = useSelector(selectGuestCityId);
  const isFirstUse = !isOnboarded(user);
  const [changeProfile] = useChangeProfileMutation();
  const form = useSchemaForm(isFirstUse ? onboardingSchema : citySchema, {
    cityId: user.cityId ?? guestCityId,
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
        <CityTiles value={city.value} onPress={city.onChange} />
        {isFirstUse && (
          <Button
            kind="quiet"
            isSmall
            title="Expected your old account?"
            onPress={() => navigation.navigate('Help')}
          />
        )}
      </Body>
    </Screen>
  );
}

/** A guest's city is only kept on the device, so one tap settles it. */
function GuestCity({ title, onChosen }) {
  const dispatch = useDispatch();
  function choose(cityId) {
    dispatch(guestCityChosen(cityId));
    onChosen();
  }
  return (
    <Screen title={title}>
      <Body>
        <CityTiles value={useSelector(selectGuestCityId)} onPress={choose} />
      </Body>
    </Screen>
  );
}

export function CityPickerScreen({ navigation, route }) {
  const user = useUser();
  if (user) return <ProfileCity {...{ user, navigation }} />;
  return route.name === 'LookAround' ? (
    <GuestCity
      title="Look around"
      onChosen={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
    />
  ) : (
    <GuestCity title="Change city" onChosen={() => navigation.goBack()} />
  );
}
