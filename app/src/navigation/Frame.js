import { View } from 'react-native';
import { Room, useRoom, useWidthClass } from '../components/kit';
import { SideBar } from './SideBar';

const SIDE_BAR_WIDTHS = { phone: 0, tablet: 88, laptop: 232 };

// Nothing should lead away from the way in.
const WITHOUT_SIDE_BAR = ['SignIn', 'LookAround', 'Welcome'];

function Frame({ state: { routes }, children }) {
  const room = useRoom();
  const widthClass = useWidthClass();
  const isInside = routes[0].name === 'Tabs' && !WITHOUT_SIDE_BAR.includes(routes.at(-1).name);
  const sideBarWidth = isInside ? SIDE_BAR_WIDTHS[widthClass] : 0;
  // The pages keep their place in the tree at every width, so a resize loses nothing.
  return (
    <View className="flex-1 flex-row">
      {sideBarWidth > 0 && (
        <SideBar routes={routes} width={sideBarWidth} isRail={widthClass === 'tablet'} />
      )}
      <View role="main" className="flex-1 overflow-hidden">
        <Room value={room - sideBarWidth}>{children}</Room>
      </View>
    </View>
  );
}

/** The stack's `layout`: on a wide screen, the tabs stand beside every page. */
export const framePages = (props) => <Frame {...props} />;
