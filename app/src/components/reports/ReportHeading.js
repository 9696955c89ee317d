import { View } from 'react-native';
import { formatAge } from '#domain/basics/time.js';
import { REPORT_KINDS, REPORT_STATES } from '#domain/reports/rules.js';
import { useNow } from '../../hooks/useNow';
import { Notice, Pill, Text } from '../kit';

export function ReportHeading({ report }) {
  const { reason, note, status, overdue, reporterId, reporterName, createdAt } = report;
  const reporter = reporterName ?? (reporterId ? 'an unnamed account' : 'a deleted account');
  const source = reason === 'edited_text' ? 'automatically' : `by ${reporter}`;
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Pill {...REPORT_STATES[status]} />
        {overdue && <Pill tone="bad" icon="clock" label="Overdue" />}
      </View>
      <View className="gap-1">
        <Text variant="title">{REPORT_KINDS[reason]}</Text>
        <Text color="muted">{`Reported ${source}, ${formatAge(createdAt, useNow())}`}</Text>
      </View>
      {note && <Notice icon="message-square">{note}</Notice>}
    </View>
  );
}
