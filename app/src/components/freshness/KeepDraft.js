import { View } from 'react-native';
import { useChangeListingMutation } from '../../redux/api/listingsApi';
import { withToast } from '../../services/toasts';
import { Button } from '../kit';

/** Saves a draft unchanged, which calls off its deletion. The button goes beneath `children`. */
export function KeepDraft({ listing: { id }, className, children }) {
  const [changeListing, { isLoading }] = useChangeListingMutation();
  return (
    <View className={`items-start gap-2.5 ${className}`}>
      {children}
      <Button
        kind="secondary"
        isSmall
        title="Keep draft"
        className="bg-white"
        writes
        isBusy={isLoading}
        onPress={() => withToast(changeListing({ id }), 'Draft kept')}
      />
    </View>
  );
}
