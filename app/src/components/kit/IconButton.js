import { View } from 'react-native';
import { shadows } from '../../constants/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round, icon-only button. `isRaised` gives it a white disc, to float over photos and maps. */
export function IconButton({ icon, color = 'ink', isRaised, count, className = '', ...props }) {
  return (
    <Touchable
      className={`h-11 w-11 items-center justify-center rounded-full ${isRaised ? 'bg-white' : 'web:hover:bg-ink/5'} ${className}`}
      style={isRaised ? shadows.floating : undefined}
      {...props}
    >
      <Icon name={icon} size={isRaised ? 20 : 24} color={color} />
      <View className="absolute -right-0.5 -top-0.5">
        <CountBadge isInBar count={count} />
      </View>
    </Touchable>
  );
}
