import { DeviceRow } from '../../components/account/DeviceRow';
import { useWithFreshCode } from '../../components/common/codes/FreshCode';
import { BottomBar, Button, PagedList, Screen, Text, useConfirm } from '../../components/kit';
import { itemsOf } from '../../redux/api/api';
import { useDevicesInfiniteQuery, useSignOutOthersMutation } from '../../redux/api/devicesApi';
import { withToast } from '../../services/toasts';

export function DevicesScreen() {
  const confirm = useConfirm();
  const withFreshCode = useWithFreshCode();
  const devices = useDevicesInfiniteQuery();
  const [signOutOthers, { isLoading }] = useSignOutOthersMutation();
  const hasOthers = itemsOf(devices.currentData).some(({ isCurrent }) => !isCurrent);

  async function askAndSignOutOthers() {
    const isSure = await confirm({
      title: 'Sign out all other devices?',
      message: 'You stay signed in here. Each of the others will need a code sent to your number.',
      confirmTitle: 'Yes, sign them out',
      isDestructive: true,
    });
    if (isSure) await withToast(withFreshCode(signOutOthers), 'All other devices are signed out');
  }

  return (
    <Screen title="Signed-in devices">
      <PagedList
        query={devices}
        header={
          devices.currentData && (
            <Text color="muted" className="px-4 pb-2 pt-4">
              {hasOthers
                ? 'Sign out any device that you have lost or do not recognise.'
                : 'You are signed in on this device only.'}
            </Text>
          )
        }
        renderItem={({ item }) => <DeviceRow device={item} />}
      />
      {hasOthers && (
        <BottomBar>
          <Button
            kind="danger"
            title="Sign out all others"
            writes
            isBusy={isLoading}
            onPress={askAndSignOutOthers}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
