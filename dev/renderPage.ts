import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

export function renderPage(page: ReactElement): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root".');
  createRoot(container).render(page);
}
