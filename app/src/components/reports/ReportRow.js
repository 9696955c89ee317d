import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDay } from '#domain/basics/time.js';
import { REPORT_KINDS, REPORT_STATES } from '#domain/reports/rules.js';
import { Icon, Pill, Text, Touchable } from '../kit';

/** A report, open or decided, with no side padding. */
export function ReportRow({ report: { id, reason, note, status, userName, createdAt } }) {
  const navigation = useNavigation();
  return (
    <Touchable
      className="flex-row items-center gap-3 border-b border-line py-3"
      onPress={() => navigation.push('Report', { id })}
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="row" weight="semibold">
            {REPORT_KINDS[reason]}
          </Text>
          <Pill {...REPORT_STATES[status]} />
        </View>
        {note && (
          <Text color="label" numberOfLines={2}>
            {note}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {`About ${userName ?? 'an unnamed or deleted account'} · ${formatDay(createdAt)}`}
        </Text>
      </View>
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}
