import { useState } from 'react';
import { View } from 'react-native';
import { countOf } from '#domain/basics/words.js';
import { Gallery } from '../common/gallery/Gallery';
import { Photo, Pill, Section, Touchable } from '../kit';

/** Every photo at once, with those that were never approved marked. */
export function ReviewPhotos({ listing: { photos, approved } }) {
  const [openUrl, setOpenUrl] = useState(null);
  return (
    <Section title={countOf(photos.length, 'photo')}>
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((url, position) => {
          const isNew = approved !== null && !approved.photos.includes(url);
          return (
            <Touchable
              key={url}
              className={`p-1 ${position === 0 ? 'w-full' : 'w-1/2'}`}
              onPress={() => setOpenUrl(url)}
            >
              <Photo
                url={url}
                label={`Photo ${position + 1}`}
                className="aspect-[4/3] rounded-[20px] p-2.5"
              >
                <View className="flex-row gap-1.5">
                  {position === 0 && <Pill tone="onPhoto" label="Cover" />}
                  {isNew && <Pill tone="waiting" label="New" />}
                </View>
              </Photo>
            </Touchable>
          );
        })}
      </View>
      {photos.includes(openUrl) && (
        <Gallery
          photos={photos}
          index={photos.indexOf(openUrl)}
          onIndexChange={(index) => setOpenUrl(photos[index])}
          onClose={() => setOpenUrl(null)}
        />
      )}
    </Section>
  );
}
