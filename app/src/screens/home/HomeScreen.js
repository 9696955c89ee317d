import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ForYou } from '../../components/home/ForYou';
import { Highlights } from '../../components/home/Highlights';
import { HomeHeader } from '../../components/home/HomeHeader';
import { RecentSearches } from '../../components/home/RecentSearches';
import { SearchTiles } from '../../components/home/SearchTiles';
import { ServiceTiles } from '../../components/home/ServiceTiles';
import { Screen, useBleed } from '../../components/kit';
import { Waiting } from '../../components/waiting/Waiting';
import { useUser } from '../../hooks/useUser';

// Until it is measured: large text and the offline banner make it taller.
const USUAL_HEADER_HEIGHT = 126;

function Scroller({ paddingTop, ...props }) {
  const { outer, inner } = useBleed();
  return (
    <Animated.ScrollView
      style={outer}
      contentContainerStyle={{ paddingTop, ...inner }}
      {...props}
    />
  );
}

export function HomeScreen() {
  const isMember = Boolean(useUser());
  const page = useRef(null);
  const [headerHeight, setHeaderHeight] = useState(useSafeAreaInsets().top + USUAL_HEADER_HEIGHT);
  const scrollY = useSharedValue(0);
  const followScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollY.set(contentOffset.y),
  );
  useScrollToTop(page);

  return (
    <Screen
      width="wide"
      pageTitle="Home"
      header={<HomeHeader scrollY={scrollY} onFullHeight={setHeaderHeight} />}
    >
      <Scroller ref={page} onScroll={followScroll} paddingTop={headerHeight}>
        <View className="gap-7 px-4 pb-8 pt-1.5">
          <View className="gap-3">
            {isMember && <Waiting />}
            <SearchTiles />
            <ServiceTiles />
          </View>
          <RecentSearches />
          {isMember && <ForYou scrollY={scrollY} />}
          <Highlights />
        </View>
      </Scroller>
    </Screen>
  );
}
