import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A line of a menu or list. With `onPress` it is a button, ending in a chevron unless `trailing` is given. */
export function Row({ icon, leading, title, detail, trailing, color = 'ink', ...pressProps }) {
  const Box = pressProps.onPress ? Touchable : View;
  const chevron = pressProps.onPress && <Icon name="chevron-right" color="outline" />;
  const hover = pressProps.onPress ? 'web:-mx-2 web:rounded-xl web:px-2 web:hover:bg-white' : '';
  return (
    <Box className={`flex-row items-center gap-4 py-3 ${hover}`} {...pressProps}>
      {leading ?? (icon && <Icon name={icon} size={22} color={color} />)}
      <View className="flex-1">
        <Text variant="row" color={color}>
          {title}
        </Text>
        {Boolean(detail) && <Text color="muted">{detail}</Text>}
      </View>
      {trailing === undefined ? chevron : <View>{trailing}</View>}
    </Box>
  );
}
