import { useNavigation, useRoute } from '@react-navigation/native';
import { useUser } from '../../../hooks/useUser';
import { useLazyQueueHeadQuery } from '../../../redux/api/staffApi';

/**
 * For the screen of a queue's item, whose `id` param names that item.
 * @param {string} queue As in `/staff/<queue>`.
 * @param {(item: object) => boolean} [needsDecision] For a queue that also holds items in hand.
 * @returns {() => Promise<void>} Call it after a decision. It opens the next item that is not the
 *   staff member's own, within the desk's city, or goes back when there is none.
 */
export function useNextInQueue(queue, needsDecision = () => true) {
  const navigation = useNavigation();
  const route = useRoute();
  const user = useUser();
  const [loadHead] = useLazyQueueHeadQuery();

  return async function openNext() {
    const desk = navigation.getState().routes.find(({ name }) => name === 'StaffDesk');
    const { data, error } = await loadHead({ queue, cityId: desk?.params?.cityId });
    const next =
      !error &&
      data.items.find(
        (item) =>
          item.id !== route.params.id &&
          (item.ownerId ?? item.userId) !== user.id &&
          needsDecision(item),
      );
    if (!navigation.isFocused()) return;
    if (next) navigation.replace(route.name, { id: next.id });
    else navigation.goBack();
  };
}
