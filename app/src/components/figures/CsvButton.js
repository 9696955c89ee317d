import { queryString } from '#domain/search/filters.js';
import { useShareFile } from '../../hooks/useShareFile';
import { Button } from '../kit';

/** @param {{ name: string, params: object, title: string }} props `name` is also its path's end. */
export function CsvButton({ name, params, title }) {
  const [share, isSharing] = useShareFile();
  return (
    <Button
      kind="secondary"
      isSmall
      className="max-w-full"
      icon="download"
      title={title}
      writes
      isBusy={isSharing}
      onPress={() =>
        share({ url: `/staff/${name}?${queryString(params)}`, name, type: 'text/csv' })
      }
    />
  );
}
