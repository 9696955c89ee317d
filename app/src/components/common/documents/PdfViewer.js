import { FileViewer } from './FileViewer';
import { PdfPages } from './PdfPages';

export const PdfViewer = (props) => <FileViewer Pages={PdfPages} {...props} />;
