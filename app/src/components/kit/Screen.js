import { use } from 'react';
import { View } from 'react-native';
import { WIDTHS } from '../../constants/theme';
import { Header } from './Header';
import { PageTitle } from './PageTitle';
import { InSidePane, PageMargin, marginAround, useRoom } from './room';

/**
 * A white page under a Header, whose props it takes, or under a `header` of its own.
 * @param {object} props
 * @param {keyof WIDTHS} [props.width] How wide its centred content may grow.
 * @param {string} [props.pageTitle] Its name in a browser's tab and history, where `title` is
 *   missing or says something private.
 */
export function Screen({ header, width = 'column', title, pageTitle = title, children, ...props }) {
  const margin = marginAround(WIDTHS[width], useRoom());
  const namesPage = !use(InSidePane) && Boolean(pageTitle);
  return (
    <PageMargin value={margin}>
      <View className="flex-1 bg-white" style={{ paddingHorizontal: margin }}>
        {namesPage && <PageTitle title={pageTitle} />}
        {header === undefined ? <Header title={title} {...props} /> : header}
        {children}
      </View>
    </PageMargin>
  );
}
