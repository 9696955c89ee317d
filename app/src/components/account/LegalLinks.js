import { View } from 'react-native';
import { LEGAL_PAGES } from '../../constants/legal';
import { Button } from '../kit/Button';
import { Text } from '../kit/Text';

export function LegalLinks({ onOpen }) {
  return (
    <View className="mt-auto items-center">
      <Text variant="caption" color="muted">
        By continuing you accept our
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {Object.entries(LEGAL_PAGES).map(([name, { title }]) => (
          <Button
            key={name}
            kind="quiet"
            role="link"
            isSmall
            title={title}
            onPress={() => onOpen(name)}
          />
        ))}
      </View>
    </View>
  );
}
