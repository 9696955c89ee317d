import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useDispatch } from 'react-redux';
import { leftOff } from '../redux/slices/guestSlice';

/** Without its key. The params of a navigator's route only say where it was once sent. */
const storable = ({ name, params, state }) =>
  state
    ? { name, state: { index: state.index, routes: state.routes.map(storable) } }
    : { name, params };

/** Gives a way to note the screens that are open, and any errand, for after sign-in. */
export function useLeaveOff() {
  const dispatch = useDispatch();
  const root = use(NavigationContainerRefContext);
  return (errand) => {
    const routes = root.getRootState().routes.filter(({ name }) => name !== 'SignIn');
    dispatch(leftOff({ routes: routes.map(storable), errand }));
  };
}
