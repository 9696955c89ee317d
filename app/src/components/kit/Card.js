import { View } from 'react-native';
import { shadows } from '../../constants/theme';
import { Touchable } from './Touchable';

/** A shadowed box, or an outlined one. With `onPress` and `label` it is a button. */
export function Card({ isOutlined, className = '', ...props }) {
  const Box = props.onPress ? Touchable : View;
  return (
    <Box
      className={`gap-3 rounded-[20px] bg-white p-4 ${isOutlined ? 'border border-line' : ''} ${className}`}
      style={isOutlined ? undefined : shadows.card}
      {...props}
    />
  );
}
