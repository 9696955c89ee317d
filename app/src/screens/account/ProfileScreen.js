import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatPhone } from '#domain/accounts.js';
import { CITY_NAMES } from '#domain/cities.js';
import { Avatar, Body, Row, Screen, Text, useConfirm } from '../../components/kit';
import { useUser } from '../../hooks/useUser';
import { ProfileDetailsSheet } from '../../modals/ProfileDetailsSheet';
import { endSession } from '../../redux/session';

export function ProfileScreen({ navigation }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const user = useUser();
  const [isEditing, setIsEditing] = useState(false);

  async function signOut() {
    const isSure = await confirm({
      title: 'Sign out?',
      message: 'Everything saved on this phone is cleared. Your account stays as it is.',
      confirmTitle: 'Yes, sign out',
      isDestructive: true,
    });
    if (isSure) dispatch(endSession());
  }

  return (
    <Screen title="Profile" isRoot>
      <Body>
        <View className="items-center gap-1">
          <Avatar name={user.name} size={96} />
          <Text variant="section" className="mt-2 text-center">
            {user.name}
          </Text>
          <Text color="muted">{formatPhone(user.phoneE164)}</Text>
        </View>
        <View>
          <Row
            icon="user"
            title="Name and email"
            detail={user.email}
            onPress={() => setIsEditing(true)}
          />
          <Row
            icon="map-pin"
            title="City"
            detail={CITY_NAMES[user.cityId]}
            onPress={() => navigation.navigate('CityPicker')}
          />
          <Row icon="log-out" title="Sign out" color="bad" trailing={null} onPress={signOut} />
        </View>
      </Body>
      <ProfileDetailsSheet user={user} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </Screen>
  );
}
