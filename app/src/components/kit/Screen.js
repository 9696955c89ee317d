import { use } from 'react';
import { Header } from './Header';
import { Page } from './Page';
import { PageTitle } from './PageTitle';
import { InSidePane } from './room';

/**
 * A white page under a Header, whose props it takes, or under a `header` of its own.
 * @param {object} props
 * @param {keyof import('../../constants/theme').WIDTHS} [props.width] How wide its centred content may grow.
 * @param {string} [props.pageTitle] Its name in a browser's tab and history, where `title` is
 *   missing or says something private.
 */
export function Screen({ header, width, title, pageTitle = title, children, ...props }) {
  const namesPage = !use(InSidePane) && Boolean(pageTitle);
  return (
    <Page width={width}>
      {namesPage && <PageTitle title={pageTitle} />}
      {header === undefined ? <Header title={title} {...props} /> : header}
      {children}
    </Page>
  );
}
