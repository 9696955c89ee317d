import { View } from 'react-native';
import { formatDay } from '#domain/basics/time.js';
import { Card, Icon, Section, Text } from '../kit';
import { changesBetween } from './changesBetween';

function Change({ label, was, now }) {
  return (
    <View className="gap-0.5">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {was && (
          <>
            <Text color="muted" className="shrink line-through">
              {was}
            </Text>
            <Icon name="arrow-right" size={15} color="outline" />
          </>
        )}
        <Text variant="label" className="shrink">
          {now}
        </Text>
      </View>
    </View>
  );
}

/** How a listing differs from what staff last approved. */
export function Changes({ listing }) {
  const changes = changesBetween(listing.approved, listing);
  return (
    <Section title="What changed">
      <Card isOutlined>
        {changes.map((change) => (
          <Change key={change.label} {...change} />
        ))}
        {changes.length === 0 && <Text variant="label">Nothing has changed</Text>}
        <Text variant="caption" color="muted">
          {`Last approved on ${formatDay(listing.verifiedAt)}`}
        </Text>
      </Card>
    </Section>
  );
}
