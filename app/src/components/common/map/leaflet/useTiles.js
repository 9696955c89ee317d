import { useSettingsQuery } from '../../../../redux/api/accountApi';

/** The operator's map tiles, if any, and the credit that their provider asks for. */
export function useTiles() {
  const { data } = useSettingsQuery(undefined, { refetchOnMountOrArgChange: false });
  return { url: data?.mapTileUrl, credit: data?.mapTileCredit };
}
