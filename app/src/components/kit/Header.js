import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { BAR_TEXT_SCALE } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TopBar } from './TopBar';

export function BackButton(props) {
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} {...props} />
  );
}

/** A tab's large title when `isRoot`, and otherwise an inner page's, with a way back. */
export function Header({ title, isRoot, actions, onBack }) {
  return (
    <TopBar>
      <View
        className={`flex-row items-center gap-1 pr-2 ${isRoot ? 'min-h-16 pl-4' : 'min-h-[52px] pl-1'}`}
      >
        {!isRoot && <BackButton {...(onBack && { onPress: onBack })} />}
        <Text
          role="heading"
          aria-level={1}
          variant={isRoot ? 'title' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="flex-1 py-1"
        >
          {title}
        </Text>
        {actions}
      </View>
    </TopBar>
  );
}
