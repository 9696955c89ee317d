import { View } from 'react-native';

/** A phone has no mouse, so here it is only the box around a card's photos. */
export const MouseArrows = ({ className, children }) => <View {...{ className, children }} />;
