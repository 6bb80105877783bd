import type { GuestOpening } from '@gallery/contract';
import { GUEST_OPENING_ID } from '@gallery/contract/guest-rules';
import { createVisit, VisitProvider } from '@gallery/guest-client';
import { createRoot } from 'react-dom/client';
import { App } from './app';
import './styles.css';

// Closing a sheet goes back in the history, which would otherwise undo the scroll to a guest's own photos.
history.scrollRestoration = 'manual';

const slug = location.pathname.split('/')[2] ?? '';
const opening = JSON.parse(document.getElementById(GUEST_OPENING_ID)?.textContent ?? 'null') as GuestOpening | null;
const visit = createVisit({ slug, baseUrl: '', storage: () => localStorage }, opening);

createRoot(document.getElementById('root')!).render(
  <VisitProvider visit={visit}>
    <App />
  </VisitProvider>,
);
