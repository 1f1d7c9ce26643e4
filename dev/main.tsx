import {setFontScale} from './textScaling';
import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {Device} from './device';
import {createFakeServices} from './fakes';

// Safari lacks these, which React Native provides.
window.requestIdleCallback ??= callback => window.setTimeout(callback);
window.cancelIdleCallback ??= window.clearTimeout;

const device = new Device();
window.device = device;
device.subscribe('change', () => setFontScale(device.settings.fontScale));
const services = createFakeServices(device);

await Promise.all([...document.fonts].map(font => font.load()));
createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
