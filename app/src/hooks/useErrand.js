// A guest's tap on something for members asks them to sign in, and is finished once they have.
// Each kind of errand has its sentence in components/account/signInReasons.js.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectErrand, takeErrand } from '../redux/slices/guestSlice';
import { useLeaveOff } from './useLeaveOff';
import { useUser } from './useUser';

/** Gives a way to begin an errand, by opening sign-in. */
export function useAskToSignIn(kind, subject) {
  const navigation = useNavigation();
  const leaveOff = useLeaveOff();
  return () => {
    leaveOff({ kind, subject, begunAt: Date.now() });
    navigation.navigate('SignIn', { to: kind });
  };
}

/**
 * Calls `finish` with an errand's subject, once, when the guest who began it has become a member.
 * @param {string} [onlyOf] Leaves the errands of other subjects alone.
 */
export function useErrand(kind, finish, onlyOf) {
  const dispatch = useDispatch();
  const isMember = Boolean(useUser());
  const isDue = useSelector((state) => {
    const errand = selectErrand(state);
    return isMember && errand?.kind === kind && (!onlyOf || errand.subject === onlyOf);
  });
  const onDue = useEffectEvent(() => {
    const errand = dispatch(takeErrand());
    if (errand) finish(errand.subject);
  });
  useEffect(() => {
    if (isDue) onDue();
  }, [isDue]);
}

/**
 * A control's action for a member. A guest is asked to sign in, and it runs when the control is
 * drawn again. One in a long list may not be, so its errand is finished in MemberServices.
 * @param {string} [subject] Tells apart the controls of one kind, as a listing's id does.
 */
export function useMembersOnly(kind, action, subject) {
  const askToSignIn = useAskToSignIn(kind, subject);
  useErrand(kind, () => action(), subject);
  return useUser() ? action : askToSignIn;
}
