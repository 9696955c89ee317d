import { useNavigation } from '@react-navigation/native';
import { HeaderButton, IconButton, useWidthClass } from '../kit';
import { TOOLS } from './tools';

/** Worded where the title bar has the room. */
export function DeskTools() {
  const navigation = useNavigation();
  const isWorded = useWidthClass() === 'laptop';
  return TOOLS.map(({ title, icon, screen }) => {
    const props = { icon, onPress: () => navigation.navigate(screen) };
    return isWorded ? (
      <HeaderButton key={screen} title={title} {...props} />
    ) : (
      <IconButton key={screen} label={title} {...props} />
    );
  });
}
