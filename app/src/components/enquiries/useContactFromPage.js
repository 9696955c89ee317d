import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { listingPath } from '#domain/open-web/paths.js';
import { cameFrom } from '../../services/referrer';

/**
 * Carries on from Contact owner on a listing's open page, which links here with `do=contact`. Anyone
 * can write that address, so it counts as a tap only if the browser came from that very page.
 */
export function useContactFromPage(listingId, contact) {
  const navigation = useNavigation();
  const isAsked = useRoute().params?.do === 'contact';
  const wasTapped = useRef(false);
  const onTap = useEffectEvent(() => contact());

  // The address is cleared first, or Back and a reload would each ask again.
  useEffect(() => {
    if (isAsked) navigation.setParams({ do: undefined });
    else if (wasTapped.current) onTap();
    wasTapped.current = isAsked && cameFrom(listingPath(listingId));
  }, [isAsked, listingId, navigation]);
}
