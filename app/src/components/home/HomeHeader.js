import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { BAR_TEXT_SCALE } from '../../constants/theme';
import { useCityId } from '../../hooks/useCityId';
import { useUser } from '../../hooks/useUser';
import { InboxButton } from '../inbox/InboxButton';
import {
  Button,
  Icon,
  Logo,
  Text,
  TopBar,
  Touchable,
  usePageMargin,
  useRoom,
  useWidthClass,
} from '../kit';
import { SearchPill } from '../search/SearchPill';

const TITLE_HEIGHT = 52;
// With less, a guest's Sign in and the whole logo would cut the city's name short.
const ROOM_FOR_GUESTS_LOGO = 360;

/** A wide screen already has the logo at its side. */
function Title({ isMember }) {
  const isCramped = useRoom() < ROOM_FOR_GUESTS_LOGO && !isMember;
  if (useWidthClass() === 'phone') return <Logo size={32} isMarkOnly={isCramped} />;
  return (
    <Text role="heading" aria-level={1} variant="title" className="pl-1">
      Find your place
    </Text>
  );
}

function CitySwitch({ city, onPress }) {
  return (
    <Touchable
      label={`Change city, now ${city}`}
      onPress={onPress}
      className="shrink justify-center"
    >
      <View className="flex-row items-center gap-1 rounded-full bg-mint py-2 pl-3 pr-2">
        <Icon name="map-pin" size={14} color="forest" />
        <Text
          variant="label"
          color="forest"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="shrink"
        >
          {city}
        </Text>
        <Icon name="chevron-down" size={16} color="forest" />
      </View>
    </Touchable>
  );
}

/** Lies over the page. Its title row folds away as `scrollY` grows, leaving the search pill. */
export function HomeHeader({ scrollY, onFullHeight }) {
  const navigation = useNavigation();
  const isMember = Boolean(useUser());
  const city = CITY_NAMES[useCityId()];
  const margin = usePageMargin();
  const folding = useAnimatedStyle(() => ({
    height: interpolate(scrollY.get(), [0, TITLE_HEIGHT], [TITLE_HEIGHT, 0], 'clamp'),
    opacity: interpolate(scrollY.get(), [0, TITLE_HEIGHT / 1.5], [1, 0], 'clamp'),
  }));
  return (
    <View
      className="absolute top-0 z-10"
      style={{ left: margin, right: margin }}
      onLayout={({ nativeEvent }) => scrollY.get() <= 0 && onFullHeight(nativeEvent.layout.height)}
    >
      <TopBar>
        <Animated.View style={[{ overflow: 'hidden', justifyContent: 'flex-end' }, folding]}>
          <View className="flex-row items-center gap-0.5 pl-3 pr-2">
            <Title isMember={isMember} />
            <View className="grow" />
            <CitySwitch city={city} onPress={() => navigation.navigate('CityPicker')} />
            {isMember ? (
              <InboxButton />
            ) : (
              <Button
                kind="quiet"
                isSmall
                title="Sign in"
                onPress={() => navigation.navigate('SignIn')}
              />
            )}
          </View>
        </Animated.View>
        <View className="flex-row px-4 pb-3 pt-2.5">
          <SearchPill
            title={`Where in ${city}?`}
            detail="Verified, and direct from owners"
            onPress={() => navigation.navigate('ChooseLocality')}
          />
        </View>
      </TopBar>
    </View>
  );
}
