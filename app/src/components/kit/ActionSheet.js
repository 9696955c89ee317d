import { View } from 'react-native';
import { Row } from './Row';
import { Sheet } from './Sheet';

/**
 * A menu, beneath any `children`.
 * @param {{ actions: Array<object | false> }} props Each action is a Row's props. Also takes Sheet's.
 */
export function ActionSheet({ actions, children, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <View>
        {actions.filter(Boolean).map(({ onPress, ...row }) => (
          <Row
            key={row.title}
            {...row}
            label={row.detail ? undefined : row.title}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
