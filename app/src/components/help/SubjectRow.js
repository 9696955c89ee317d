import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { HELP_SUBJECTS } from '#domain/help/rules.js';
import { STAFF_ITEMS } from '#domain/notices/staff-items.js';
import { Row } from '../kit';

/** Opens the thing that a conversation is about, if it is about one. */
export function SubjectRow({ about, isForStaff }) {
  const navigation = useNavigation();
  if (!about) return null;
  const { screen } = (isForStaff ? STAFF_ITEMS : HELP_SUBJECTS)[about.kind];
  return (
    <View className="rounded-[20px] bg-wash px-4">
      <Row
        icon="link"
        title={HELP_SUBJECTS[about.kind].opening}
        onPress={() => navigation.navigate(screen, { id: about.id })}
      />
    </View>
  );
}
