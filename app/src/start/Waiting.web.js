import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../components/kit/EmptyState';
import { colors } from '../constants/theme';
import { useAppFonts } from '../navigation/useAppFonts';
import { checkConnection } from '../redux/slices/connectionSlice';

/**
 * Loads the whole app, over the first screen or the splash, and offers Retry if it does not come.
 * @param {{ load: () => Promise<void>, isOverPage: boolean }} props
 */
export function Waiting({ load, isOverPage }) {
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  // Asked for now, the icons arrive beside the app instead of a round trip after it.
  useAppFonts();

  const begin = useEffectEvent(() => load().catch(() => setHasFailed(true)));
  useEffect(() => void begin(), []);

  async function retry() {
    setHasFailed(false);
    try {
      await load();
    } catch {
      // A server that answers but lacks the script has a newer release, whose page names another.
      if (await dispatch(checkConnection())) location.reload();
      else setHasFailed(true);
    }
  }

  if (hasFailed) {
    return (
      <View role="alert" className="absolute inset-0 z-20 bg-white">
        <EmptyState
          icon="wifi-off"
          title="Chaabi did not load"
          message="Check your connection, then try again."
          action={{ title: 'Retry', onPress: retry }}
        />
      </View>
    );
  }
  return (
    <View
      className={`absolute inset-0 z-20 items-center justify-center ${isOverPage ? 'bg-white/70' : 'pt-44'}`}
    >
      <ActivityIndicator aria-label="Opening Chaabi" size="large" color={colors.brand} />
    </View>
  );
}
