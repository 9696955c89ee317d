import { useState } from 'react';
import { View } from 'react-native';
import { countOf } from '#domain/basics/words.js';
import { Gallery } from '../common/gallery/Gallery';
import { KeyCap, Photo, Pill, Section, Text, Touchable, useKey } from '../kit';

/** The cover across a page that scrolls, and the rest in pairs. */
const columnTile = (position) => ({
  style: { width: position === 0 ? '100%' : '50%' },
  photo: { className: 'aspect-[4/3] rounded-[20px] p-2.5' },
});

/** An equal share of a fixed space. The photo is whole, since a phone number hides at its edge. */
function fittedTile(count) {
  const columns = Math.round(Math.sqrt(count));
  return {
    style: { width: `${100 / columns}%`, height: `${100 / Math.ceil(count / columns)}%` },
    photo: { className: 'flex-1 rounded-xl bg-fill p-1.5', fit: 'contain' },
  };
}

/** Every photo at once, with those that were never approved marked. */
export function ReviewPhotos({ listing: { photos, approved }, isDense }) {
  const [openUrl, setOpenUrl] = useState(null);
  const title = countOf(photos.length, 'photo');
  useKey('P', () => setOpenUrl(photos[0]));

  const tiles = (
    <View className={`-m-1 flex-row flex-wrap ${isDense ? 'flex-1' : ''}`}>
      {photos.map((url, position) => {
        const isNew = approved !== null && !approved.photos.includes(url);
        const { style, photo } = isDense ? fittedTile(photos.length) : columnTile(position);
        return (
          <Touchable key={url} className="p-1" style={style} onPress={() => setOpenUrl(url)}>
            <Photo url={url} label={`Photo ${position + 1}`} {...photo}>
              <View className="flex-row flex-wrap gap-1.5">
                {position === 0 && !isDense && <Pill tone="onPhoto" label="Cover" />}
                {isNew && <Pill tone="waiting" label="New" />}
              </View>
            </Photo>
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <>
      {isDense ? (
        <>
          <View className="flex-row items-center gap-2">
            <Text variant="label" className="flex-1">
              {title}
            </Text>
            <Text color="muted">Enlarge</Text>
            <KeyCap name="P" />
          </View>
          {tiles}
        </>
      ) : (
        <Section title={title}>{tiles}</Section>
      )}
      {photos.includes(openUrl) && (
        <Gallery
          photos={photos}
          index={photos.indexOf(openUrl)}
          onIndexChange={(index) => setOpenUrl(photos[index])}
          onClose={() => setOpenUrl(null)}
        />
      )}
    </>
  );
}
