import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { paymentsApi } from '../../redux/api/paymentsApi';
import { storeAttempt } from '../../redux/slices/paymentAttemptSlice';
import { openPaymentPage } from '../../services/paymentPage';
import { showFailure } from '../../services/toasts';
import { Button } from '../kit';

// Not a param, which a browser would keep: coming Back from the bank would then open it again.
let idToOpen = null;

/** Goes to a payment's receipt, and straight on to the page that it waits for, if there is one. */
export function goToPayment(navigation, { id, action }) {
  idToOpen = action && id;
  navigation.replace('Receipt', { id });
}

/** Opens the page that a payment waits for. Only the server says what came of it. */
export function ContinueButton({ payment: { id, action } }) {
  const dispatch = useDispatch();
  const oneAtATime = useOneAtATime();
  const [isOpen, setIsOpen] = useState(false);

  const open = () =>
    oneAtATime(async () => {
      setIsOpen(true);
      await dispatch(storeAttempt());
      await openPaymentPage(action.url).catch(() =>
        showFailure(
          new Error('The page could not be opened. Check that this phone has a browser.'),
        ),
      );
      await dispatch(
        paymentsApi.endpoints.payment.initiate(id, { forceRefetch: true, subscribe: false }),
      );
      setIsOpen(false);
    });

  const openIfAsked = useEffectEvent(() => {
    if (idToOpen !== id) return;
    idToOpen = null;
    open();
  });
  useEffect(() => openIfAsked(), []);

  return <Button title="Continue payment" icon="lock" writes isBusy={isOpen} onPress={open} />;
}
