import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatPhone, isStaff } from '#domain/accounts/accounts.js';
import { allowedPartOf } from '#domain/accounts/names.js';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { MenuGroup, MenuLink } from '../../components/account/ProfileMenu';
import { IntroductionRow } from '../../components/introductions/IntroductionRow';
import { Avatar, Body, Notice, Row, Screen, Text, useConfirm } from '../../components/kit';
import { shadows } from '../../constants/theme';
import { useUser } from '../../hooks/useUser';
import { ProfileDetailsSheet } from '../../modals/ProfileDetailsSheet';
import { endSession } from '../../redux/session';
import { forgetHelpKeys } from '../../services/helpKeys';

function NameNotice({ name }) {
  const shown = allowedPartOf(name);
  if (shown === name) return null;
  return (
    <Notice tone="info" title={`Others see you as “${shown}”`}>
      A name cannot hold a phone number, a website or a sales pitch. Change yours to have all of it
      shown.
    </Notice>
  );
}

export function ProfileScreen() {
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
    if (!isSure) return;
    await forgetHelpKeys();
    dispatch(endSession());
  }

  return (
    <Screen title="Profile" isRoot>
      <Body>
        <View className="items-center gap-1">
          <View className="rounded-full" style={shadows.card}>
            <Avatar standsAlone name={user.name} size={96} />
          </View>
          <Text variant="section" weight="bold" className="mt-2 text-center">
            {user.name}
          </Text>
          <Text color="muted">{formatPhone(user.phoneE164)}</Text>
        </View>
        <NameNotice name={user.name} />
        {isStaff(user) && (
          <MenuGroup title="Staff">
            <MenuLink icon="shield" title="Staff desk" to="StaffDesk" />
          </MenuGroup>
        )}
        <MenuGroup title="Property">
          <MenuLink icon="home" title="My listings" to="MyListings" />
          <MenuLink
            icon="key"
            title="My tenancies"
            detail="Rent book and HRA receipts"
            to="Tenancies"
          />
          <MenuLink icon="bell" title="Saved searches" to="SavedSearches" />
          <MenuLink icon="file-text" title="Agreements" to="Agreements" />
          <MenuLink icon="tool" title="Service bookings" to="Services" />
        </MenuGroup>
        <MenuGroup title="Money">
          <MenuLink icon="credit-card" title="Payment history" to="Payments" />
          <MenuLink icon="gift" title="Rewards" to="Rewards" />
          <MenuLink
            icon="download"
            title="Get paid"
            detail="Payout account, UPI ID and money received"
            to="Payouts"
          />
          <MenuLink icon="percent" title="Loans" to="Loans" />
        </MenuGroup>
        <MenuGroup title="Account">
          <Row
            icon="user"
            title="Name and email"
            detail={user.email}
            onPress={() => setIsEditing(true)}
          />
          <IntroductionRow title="Your introduction" detail="What owners read when you enquire" />
          <MenuLink icon="map" title="City" detail={CITY_NAMES[user.cityId]} to="CityPicker" />
          <MenuLink icon="map-pin" title="Saved addresses" to="Addresses" />
          <MenuLink
            icon="settings"
            title="Settings"
            detail="Alerts, security and privacy"
            to="Settings"
          />
          <MenuLink icon="life-buoy" title="Help" detail="Answers, or write to us" to="Help" />
        </MenuGroup>
        <View className="-mt-3 border-t border-line pt-3">
          <Row icon="log-out" title="Sign out" color="bad" trailing={null} onPress={signOut} />
        </View>
      </Body>
      <ProfileDetailsSheet user={user} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </Screen>
  );
}
