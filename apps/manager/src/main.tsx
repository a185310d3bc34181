import { lazy } from 'react';
import { createRoot } from 'react-dom/client';
import './look/install-look';
import { restoreLanguage } from './shell/language-choice';

const Page = lazy(async () => ({ default: (await import('./shell/manager')).Manager }));

restoreLanguage();
const root = document.getElementById('root');
if (root) createRoot(root).render(<Page />);
