import { DownloadDataRow } from '../../components/account/DownloadDataRow';
import { MenuGroup, MenuLink } from '../../components/account/ProfileMenu';
import { SmsAlerts } from '../../components/account/SmsAlerts';
import { Body, Screen, Text } from '../../components/kit';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Body>
        <MenuGroup title="Alerts">
          <SmsAlerts />
        </MenuGroup>
        <MenuGroup title="Security">
          <MenuLink icon="smartphone" title="Signed-in devices" to="Devices" />
          <MenuLink icon="phone" title="Change number" to="ChangeNumber" />
        </MenuGroup>
        <MenuGroup title="Privacy">
          <DownloadDataRow />
          <MenuLink icon="lock" title="Privacy notice" to="Privacy" />
          <MenuLink icon="book-open" title="Terms of use" to="Terms" />
        </MenuGroup>
        <MenuGroup title="Account">
          <MenuLink icon="trash-2" title="Delete account" color="bad" to="DeleteAccount" />
        </MenuGroup>
        <Text variant="caption" color="muted" className="text-center">
          Station positions © OpenStreetMap contributors
        </Text>
      </Body>
    </Screen>
  );
}
