import { createContext, use } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isFromAd } from '#domain/listings/ad-in-form.js';
import { selectWork } from '../../../redux/slices/postingSlice';
import { Icon, Text } from '../../kit';

/** The id of the work that the form is for. */
export const WorkId = createContext(null);

/** Marks the field within it, for as long as that holds what a pasted ad gave it. */
export function FromAd({ control, name, children }) {
  const id = use(WorkId);
  const fill = useSelector((state) => selectWork(state, id).ad?.fills[name]);
  const value = useWatch({ control, name });
  return (
    <View className="gap-1">
      {children}
      {isFromAd(fill, value) && (
        <View className="flex-row items-center gap-1">
          <Icon name="clipboard" size={14} color="info" />
          <Text variant="caption" weight="medium" color="info" className="shrink">
            From your ad
          </Text>
        </View>
      )}
    </View>
  );
}
