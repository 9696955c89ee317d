// A browser gets two scripts: whatever this file imports, and then the whole app.
import { Start } from './src/start/Start.web';

const fetchApp = () => import('./wholeApp');

// It downloads while the first screen is drawn. Start tries again if this fails.
fetchApp().catch(() => {});

export const Root = () => <Start fetchApp={fetchApp} />;
