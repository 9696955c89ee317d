import { useEffect, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { SignInPage } from '../../components/account/SignInPage';
import { errandEnded, selectErrand } from '../../redux/slices/guestSlice';

/** The first screen, and where an errand leads. `to` names its kind, but cannot begin one. */
export function SignInScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const store = useStore();
  const [errand] = useState(() => {
    const begun = selectErrand(store.getState());
    return begun && begun.kind === route.params?.to ? begun : undefined;
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(errandEnded())),
    [dispatch, navigation],
  );
  return <SignInPage purpose={errand?.kind} errand={errand} />;
}

/** What a guest gets in place of a screen for members, at that screen's own address. */
export const SignInFirstScreen = ({ route }) => <SignInPage purpose={route.name} />;
