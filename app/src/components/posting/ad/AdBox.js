import { getStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { groupDigits } from '#domain/basics/words.js';
import { isTooLongToDescribe } from '#domain/listings/ad-in-form.js';
import { FACTS, factLabel } from '#domain/listings/facts.js';
import { showNews } from '../../../services/toasts';
import { Button, Field, Input, Notice, Text } from '../../kit';
import { usePastedAd } from './usePastedAd';

const LABEL = 'Paste your ad';

const styles = StyleSheet.create({ empty: { minHeight: 72 }, filled: { height: 132 } });

function outcomeOf({ text, fills, spared }) {
  if (!text.trim()) return 'It fills in the form for you. English, Hinglish and Hindi all work.';
  const read = [...Object.keys(fills), ...Object.keys(spared)].filter(
    (name) => name !== 'description',
  );
  if (read.length === 0) {
    return fills.description
      ? 'We found no facts in this, so it is kept as your description.'
      : 'We found nothing new in this.';
  }
  const count = read.filter((name) => fills[name]).length;
  if (count === 0) return undefined;
  return count === 1
    ? 'We filled in 1 answer and marked it. Check it as you go.'
    : `We filled in ${count} answers and marked them. Check them as you go.`;
}

function Spared({ names, offer, onOverrule }) {
  const labels = names.map((name) => factLabel(FACTS[name], offer));
  return (
    <View className="gap-1">
      <Notice tone="waiting" title="We kept what you had entered">
        {`Your ad differs in: ${labels.join(', ')}.`}
      </Notice>
      <Button
        kind="quiet"
        isSmall
        title="Use the ad’s answers"
        className="self-start"
        onPress={onOverrule}
      />
    </View>
  );
}

/** Takes an ad that the owner has already written, and fills the form from it. */
export function AdBox({ id, form }) {
  const ad = usePastedAd(id, form);
  const spared = Object.keys(ad.spared);
  const outcome = !ad.problem && outcomeOf(ad);

  async function paste() {
    // A browser refuses by throwing, and a phone by giving nothing.
    const copied = await getStringAsync().catch(() => '');
    if (copied) ad.change(copied);
    else showNews('Copy your ad first, then press and hold in the box to paste it');
  }

  return (
    <View className="gap-2 rounded-[20px] bg-wash px-4 pb-4 pt-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="row" weight="semibold">
          {LABEL}
        </Text>
        <Button
          kind="quiet"
          isSmall
          className="-mr-4"
          {...(ad.text
            ? { icon: 'x', title: 'Clear', label: 'Clear the ad', onPress: () => ad.change('') }
            : { icon: 'clipboard', title: 'Paste', onPress: paste })}
        />
      </View>
      <Field error={ad.problem}>
        <Input
          multiline
          label={LABEL}
          value={ad.text}
          onChangeText={ad.change}
          isInvalid={Boolean(ad.problem)}
          placeholder="2 BHK, semi furnished, rent 24k, deposit 2 months…"
          autoCorrect={false}
          style={ad.text ? styles.filled : styles.empty}
        />
      </Field>
      {Boolean(outcome) && (
        <Text aria-live="polite" color="label">
          {outcome}
        </Text>
      )}
      {isTooLongToDescribe(ad.fills) && (
        <Notice tone="waiting">
          {`A description takes ${groupDigits(FACTS.description.maxLength)} characters, and your ad is longer. All of it is in Details, for you to shorten.`}
        </Notice>
      )}
      {spared.length > 0 && (
        <Spared names={spared} offer={form.getValues()} onOverrule={ad.overrule} />
      )}
    </View>
  );
}
