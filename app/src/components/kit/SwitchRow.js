import { Switch, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Row } from './Row';

/** A setting that is on or off. The whole line is the control. Also takes Row's props. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <Row
      role="switch"
      label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden inert style={{ pointerEvents: 'none' }}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.outline, true: colors.brand }}
            thumbColor={colors.white}
            activeThumbColor={colors.white}
          />
        </View>
      }
      {...rowProps}
    />
  );
}
