import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { shadows } from '../../constants/theme';
import { Frosted } from './Frosted';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Capsule({ icon, color, text1, isVisible, props }) {
  if (!isVisible) return null;
  return (
    <Touchable
      label={text1}
      className="mx-2 self-stretch rounded-[32px] bg-white/80"
      style={shadows.photo}
      onPress={() => {
        Toast.hide();
        props.onPress?.();
      }}
    >
      <Frosted
        role="status"
        className="min-h-16 flex-row items-center gap-3 overflow-hidden rounded-[32px] px-5 py-3"
      >
        <Icon name={icon} size={22} color={color} />
        <Text variant="label" className="flex-1">
          {text1}
        </Text>
      </Frosted>
    </Touchable>
  );
}

const CAPSULES = {
  success: (toast) => <Capsule {...toast} icon="check-circle" color="good" />,
  error: (toast) => <Capsule {...toast} icon="alert-circle" color="bad" />,
  info: (toast) => <Capsule {...toast} icon="bell" color="forest" />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={CAPSULES} topOffset={top + 8} />;
}
