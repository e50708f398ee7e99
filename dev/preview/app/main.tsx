import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import { createBrowserDevice } from './create-browser-device';
import { createSimulator } from './create-simulator';

const query = new URLSearchParams(window.location.search);
const apiUrl = query.get('apiUrl') ?? import.meta.env.VITE_API_URL;
if (!apiUrl) {
  throw new Error('Set the apiUrl query parameter or VITE_API_URL');
}
document.body.classList.toggle('safe-area', query.has('safeArea'));

const device = createBrowserDevice(apiUrl);
window.simulator = createSimulator(device);

createRoot(document.getElementById('root')!).render(<App services={device} />);
