import { useNavigation, useRoute } from '@react-navigation/native';
import { useUser } from '../../../hooks/useUser';
import { useClaimItemMutation, useLazyQueueHeadQuery } from '../../../redux/api/staffApi';

/** The city that the desk beneath this screen is filtered by, if any. */
export function useDeskCity() {
  const { routes } = useNavigation().getState();
  return routes.findLast(({ name }) => name === 'StaffDesk')?.params?.cityId;
}

/**
 * Claiming an item before opening it sends two people who move on at once to different items.
 * @returns {(ids: string[]) => Promise<string | undefined>} Claims the first that no colleague has.
 */
export function useClaimFirstFree() {
  const user = useUser();
  const [claimItem] = useClaimItemMutation();
  return async (ids) => {
    for (const id of ids) {
      const { data, error } = await claimItem({ id });
      if (error || data.staffId === user.id) return id;
    }
    return undefined;
  };
}

/**
 * For the screen of a queue's item, whose `id` param names that item.
 * @param {string} queue As in `/staff/<queue>`.
 * @param {(item: object) => boolean} [needsDecision] For a queue that also holds items in hand.
 * @returns {() => Promise<void>} Call it after a decision. It opens the next item that is neither the
 *   staff member's own nor with a colleague, within the desk's city, or goes back when there is none.
 */
export function useNextInQueue(queue, needsDecision = () => true) {
  const navigation = useNavigation();
  const route = useRoute();
  const user = useUser();
  const cityId = useDeskCity();
  const [loadHead] = useLazyQueueHeadQuery();
  const claimFirstFree = useClaimFirstFree();

  const isForMe = (item) =>
    item.id !== route.params.id && (item.ownerId ?? item.userId) !== user.id && needsDecision(item);

  return async function openNext() {
    const { data, error } = await loadHead({ queue, cityId });
    if (!navigation.isFocused()) return;
    const id = !error && (await claimFirstFree(data.items.filter(isForMe).map(({ id }) => id)));
    if (!navigation.isFocused()) return;
    if (id) navigation.replace(route.name, { id });
    else navigation.goBack();
  };
}
