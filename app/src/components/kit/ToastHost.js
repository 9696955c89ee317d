import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { WIDTHS, shadows } from '../../constants/theme';
import { Button } from './Button';
import { Frosted } from './Frosted';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const hidingFirst = (action) => () => {
  Toast.hide();
  action?.();
};

function Capsule({ icon, color, text1, isVisible, props: { onPress, onUndo, footnote } }) {
  if (!isVisible) return null;
  return (
    <View className="w-full px-2" style={{ maxWidth: WIDTHS.narrow }}>
      <View className="rounded-[32px] bg-white/80" style={shadows.photo}>
        <Frosted role="status" className="flex-row items-center overflow-hidden rounded-[32px]">
          <Touchable
            label={footnote ? `${text1} ${footnote}` : text1}
            className="min-h-16 flex-1 flex-row items-center gap-3 px-5 py-3"
            onPress={hidingFirst(onPress)}
          >
            <Icon name={icon} size={22} color={color} />
            <View className="flex-1">
              <Text variant="label">{text1}</Text>
              {footnote && (
                <Text variant="caption" color="muted">
                  {footnote}
                </Text>
              )}
            </View>
          </Touchable>
          {onUndo && (
            <Button kind="quiet" title="Undo" className="-ml-5" onPress={hidingFirst(onUndo)} />
          )}
        </Frosted>
      </View>
    </View>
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
