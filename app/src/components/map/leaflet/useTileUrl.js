import { useSettingsQuery } from '../../../redux/api/accountApi';

export const useTileUrl = () =>
  useSettingsQuery(undefined, { refetchOnMountOrArgChange: false }).data?.mapTileUrl;
