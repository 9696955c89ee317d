import { View } from 'react-native';
import { colors } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  neutral: 'info',
  info: 'info',
  good: 'check-circle',
  waiting: 'alert-triangle',
  bad: 'alert-circle',
};

/** A tinted remark within a page. `children` is its text. */
export function Notice({ tone = 'neutral', icon = ICONS[tone], title, children }) {
  return (
    <View
      className="flex-row gap-3 rounded-2xl p-3.5"
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon name={icon} size={19} color={tone} />
      <View className="flex-1 gap-0.5">
        {Boolean(title) && <Text variant="label">{title}</Text>}
        {Boolean(children) && <Text color="label">{children}</Text>}
      </View>
    </View>
  );
}
