import { View } from 'react-native';
import { formatAge, formatDay } from '#domain/basics/time.js';
import { useNow } from '../../hooks/useNow';
import { useSignOutDeviceMutation } from '../../redux/api/devicesApi';
import { withToast } from '../../services/toasts';
import { useWithFreshCode } from '../common/codes/FreshCode';
import { Avatar, Button, Pill, Row, useConfirm, useIsTextLarge } from '../kit';

function SignOutButton({ device: { id, name } }) {
  const confirm = useConfirm();
  const withFreshCode = useWithFreshCode();
  const [signOut, { isLoading }] = useSignOutDeviceMutation();

  async function askAndSignOut() {
    const isSure = await confirm({
      title: `Sign out ${name}?`,
      message: 'It will need a code sent to your number to sign in again.',
      confirmTitle: 'Yes, sign it out',
      isDestructive: true,
    });
    if (!isSure) return;
    await withToast(
      withFreshCode(() => signOut(id)),
      'That device is signed out',
    );
  }

  return (
    <Button
      kind="quietDanger"
      isSmall
      writes
      title="Sign out"
      label={`Sign out ${name}`}
      isBusy={isLoading}
      onPress={askAndSignOut}
    />
  );
}

export function DeviceRow({ device }) {
  const now = useNow();
  const isTextLarge = useIsTextLarge();
  const { name, isCurrent, signedInAt, lastUsedAt } = device;
  const lines = [
    !isCurrent && `Last used ${formatAge(lastUsedAt, now)}`,
    `Signed in ${formatDay(signedInAt)}`,
  ];
  const ending = isCurrent ? (
    <Pill tone="good" label="This device" />
  ) : (
    <SignOutButton device={device} />
  );
  return (
    <View className="px-4">
      <Row
        leading={<Avatar icon="smartphone" />}
        title={name}
        detail={lines.filter(Boolean).join('\n')}
        trailing={!isTextLarge && ending}
      />
      {isTextLarge && <View className="items-start pb-3">{ending}</View>}
    </View>
  );
}
