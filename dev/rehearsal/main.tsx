import { createRoot } from 'react-dom/client';

import { createRehearsal } from './rehearsal';
import { RehearsalPage } from './rehearsal-page';

// The dev hub defines APP_URL when it bundles this page.
const appUrl = process.env.APP_URL;
const container = document.getElementById('root');
if (!appUrl || !container) throw new Error('APP_URL or the #root element is missing');

createRoot(container).render(<RehearsalPage rehearsal={createRehearsal(appUrl)} />);
