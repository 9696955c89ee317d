import { View } from 'react-native';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** @param {{ actions: Array<object | false> }} props Each action is a Row's props. Also takes Sheet's. */
export function ActionSheet({ actions, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.filter(Boolean).map(({ onPress, ...row }) => (
          <Row
            key={row.title}
            {...row}
            label={row.title}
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
