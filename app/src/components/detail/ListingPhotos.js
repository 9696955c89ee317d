import { useRef, useState } from 'react';
import { View } from 'react-native';
import { haptics } from '../../services/haptics';
import { Gallery } from '../common/gallery/Gallery';
import { PhotoPager, SWIPE_START } from '../common/gallery/PhotoPager';
import { Thumbnails } from '../common/gallery/Thumbnails';
import { Photo, Pill, Touchable, useWidthClass } from '../kit';
import { NoPhotos, PhotoMosaic } from './PhotoMosaic';
import { SharpPhoto } from './SharpPhoto';

/** A phone's carousel and thumbnails, or a wide screen's mosaic, and the gallery that they open. */
export function ListingPhotos({ listing, height }) {
  const photos = listing.photos ?? [listing.photo].filter(Boolean);
  const count = listing.photos?.length ?? listing.photoCount ?? 1;
  const isPhone = useWidthClass() === 'phone';
  const [chosen, setChosen] = useState(0);
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  const pressedAtX = useRef(null);
  if (photos.length === 0) return isPhone ? <Photo style={{ height }} /> : <NoPhotos />;
  const index = Math.min(chosen, photos.length - 1);
  const paging = { photos, index, onIndexChange: setChosen };

  function openGallery(pageX) {
    // In a browser, a swipe with the mouse ends in a click.
    const wasSwipe = Math.abs(pageX - (pressedAtX.current ?? pageX)) > SWIPE_START;
    pressedAtX.current = null;
    if (wasSwipe) return;
    haptics.heavy();
    setIsGalleryOpen(true);
  }

  const renderPhoto = (url, position) => (
    <Touchable
      label={`Open photo ${position + 1}`}
      tabIndex={position === index ? 0 : -1}
      className="flex-1"
      onPointerDown={({ pageX }) => (pressedAtX.current = pageX)}
      onPress={(event) => openGallery(event?.pageX)}
    >
      <SharpPhoto url={url} className="flex-1" />
    </Touchable>
  );

  const pager = (
    <>
      <View style={{ height }}>
        <PhotoPager {...paging} renderPhoto={renderPhoto} />
        {photos.length > 1 && (
          <View className="absolute bottom-10 right-4" style={{ pointerEvents: 'none' }}>
            <Pill tone="onPhoto" icon="maximize-2" label={`${index + 1} / ${photos.length}`} />
          </View>
        )}
      </View>
      <View className="-mt-7 rounded-t-[28px] bg-white pt-3.5">
        <Thumbnails photos={photos} index={index} onChoose={setChosen} />
      </View>
    </>
  );

  function openAt(position) {
    setChosen(position);
    setIsGalleryOpen(true);
  }

  return (
    <View>
      {isPhone ? pager : <PhotoMosaic {...{ photos, count, height }} onOpen={openAt} />}
      {isGalleryOpen && <Gallery {...paging} onClose={() => setIsGalleryOpen(false)} />}
    </View>
  );
}
