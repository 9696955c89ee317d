import { useState } from 'react';
import { View } from 'react-native';
import { formatDay } from '#domain/basics/time.js';
import { BEFORE_PAYING, checksOf } from '#domain/trust/checks.js';
import { PAPERS_SEEN } from '#domain/trust/papers.js';
import { Icon, Notice, Pill, Sheet, Text, Touchable } from '../kit';

const Checks = ({ listing }) =>
  checksOf(listing).map(({ title, isChecked, lines }) => (
    <View key={title} className="gap-2.5">
      <Text variant="row" weight="semibold" role="heading" aria-level={3}>
        {title}
      </Text>
      {lines.map((line) => (
        <View key={line} className="flex-row gap-3">
          <Icon
            name={isChecked ? 'check' : 'slash'}
            size={18}
            color={isChecked ? 'good' : 'muted'}
          />
          <Text color="label" className="flex-1">
            {line}
          </Text>
        </View>
      ))}
    </View>
  ));

/** A listing's marks of trust, which open what they stand for. */
export function Verified({ listing }) {
  const [isOpen, setIsOpen] = useState(false);
  const marks = [
    { icon: 'check-decagram', label: `Verified ${formatDay(listing.verifiedAt)}` },
    listing.papersSeenAt && { icon: 'shield', label: PAPERS_SEEN },
  ];
  return (
    <>
      {marks.filter(Boolean).map((mark) => (
        <Touchable
          key={mark.icon}
          label={`${mark.label}. See what we checked`}
          className="-my-2.5 max-w-full justify-center"
          onPress={() => setIsOpen(true)}
        >
          <Pill tone="good" endIcon="chevron-right" {...mark} />
        </Touchable>
      ))}
      <Sheet title="What Verified means" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Checks listing={listing} />
        <Notice icon="shield">{BEFORE_PAYING}</Notice>
      </Sheet>
    </>
  );
}
