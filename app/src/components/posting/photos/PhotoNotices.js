import { openSettings } from 'expo-linking';
import { View } from 'react-native';
import { Button, Notice, Text } from '../../kit';

function Remedy({ action, ...notice }) {
  return (
    <View role="alert" className="gap-2">
      <Notice {...notice} />
      {action && <Button kind="secondary" isSmall className="self-start" {...action} />}
    </View>
  );
}

function UploadProgress({ items, inHand }) {
  const done = items.filter(({ url }) => url).length;
  const percent = Math.round((100 * (done + inHand.progress)) / items.length);
  return (
    <View className="gap-1.5">
      <View
        accessible
        role="progressbar"
        aria-label="Uploading photos"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-1.5 overflow-hidden rounded-full bg-line"
      >
        <View className="h-full rounded-full bg-brand" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="caption" color="muted">{`Uploading ${done + 1} of ${items.length}`}</Text>
    </View>
  );
}

/** How the uploads are going, and what to do about anything that went wrong. */
export function PhotoNotices({ photos: { items, inHand, unreadable, isRefused, retry } }) {
  const failed = items.filter(({ problem }) => problem);
  return (
    <>
      {inHand && <UploadProgress {...{ items, inHand }} />}
      {isRefused && (
        <Remedy
          tone="waiting"
          title="Chaabi cannot open your photos"
          action={{ title: 'Open settings', icon: 'settings', onPress: () => openSettings() }}
        >
          A listing needs photos to be verified. Allow access in Settings; only the ones you pick
          are uploaded.
        </Remedy>
      )}
      {unreadable.length > 0 && (
        <Remedy tone="waiting" title={`Could not read ${unreadable.join(', ')}`}>
          Damaged files and those that are not photos are left out. JPEG and PNG work best.
        </Remedy>
      )}
      {failed.length > 0 && (
        <Remedy
          tone="bad"
          title={`Could not upload ${failed.map(({ name }) => name).join(', ')}`}
          action={{
            title: 'Retry',
            icon: 'refresh-cw',
            writes: true,
            onPress: () => failed.forEach(retry),
          }}
        >
          {failed[0].problem}
        </Remedy>
      )}
    </>
  );
}
