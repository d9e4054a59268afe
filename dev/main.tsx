import { createRoot } from 'react-dom/client';
import App from '../App';
import { browserFiles } from './browserFiles';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openRepository } from './openRepository';

const services = {
  repository: await openRepository(
    new URLSearchParams(window.location.search).get('demo'),
  ),
  files: browserFiles,
  DatePicker: BrowserDatePicker,
  hasNativeDriver: false,
};

createRoot(document.querySelector('main') ?? document.body).render(
  <App services={services} />,
);
