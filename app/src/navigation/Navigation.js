import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FreshCodeProvider } from '../components/common/codes/FreshCode';
import { QueryView, Screen, SheetProvider, TopBar } from '../components/kit';
import { colors } from '../constants/theme';
import { useConnectionWatch } from '../hooks/useConnectionWatch';
import { useSignOutDelivery } from '../hooks/useSignOutDelivery';
import { UserContext } from '../hooks/useUser';
import { useProfileQuery } from '../redux/api/accountApi';
import { restoreSession } from '../redux/session';
import { selectIsSignedIn, selectUser } from '../redux/slices/sessionSlice';
import { AccountStack } from './AccountStack';
import { standingOf } from './audiences';
import { TakeOver } from './TakeOver';
import { useAppFonts } from './useAppFonts';
import { useLinks } from './useLinks';

SplashScreen.preventAutoHideAsync();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };
// Each Screen names its own page.
const DOCUMENT_TITLE = { enabled: false };

export function Navigation() {
  const dispatch = useDispatch();
  const [isRestored, setIsRestored] = useState(false);
  const isSignedIn = useSelector(selectIsSignedIn);
  const user = useSelector(selectUser);
  const profile = useProfileQuery(undefined, { skip: !isRestored || !isSignedIn });
  const isReady = useAppFonts() && isRestored;
  const standing = standingOf(user);
  const links = useLinks(standing);
  useConnectionWatch();
  useSignOutDelivery({ skip: !isRestored });

  useEffect(() => {
    dispatch(restoreSession()).then(() => setIsRestored(true));
  }, [dispatch]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (isSignedIn && !user) {
    return (
      <Screen header={<TopBar />}>
        <QueryView query={profile}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <UserContext key={`${standing} ${user?.id}`} value={user}>
      <NavigationContainer {...links} theme={THEME} documentTitle={DOCUMENT_TITLE}>
        <SheetProvider>
          <FreshCodeProvider>
            <AccountStack user={user} />
            <TakeOver />
          </FreshCodeProvider>
        </SheetProvider>
      </NavigationContainer>
    </UserContext>
  );
}
