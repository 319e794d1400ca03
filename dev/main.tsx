import './reportPlatform';
import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import {App} from '../src/App';
import logo from '../src/assets/logo.svg?inline';
import {loadFonts} from './loadFonts';
import {createPreview} from './preview';
import {Workbench} from './Workbench';

const WIDE_FROM = 760;

document.querySelector('link[rel=icon]')?.setAttribute('href', logo);
const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.innerWidth >= WIDE_FROM && window.parent === window) {
  await loadFonts();
  root.render(<Workbench />);
} else {
  // Without this, hidden tabs stay visible in a browser.
  enableScreens();
  // React Navigation would name the page after each route, such as FirstSetup.
  Object.defineProperty(document, 'title', {get: () => 'Lull', set() {}});
  const [{services, controls}] = await Promise.all([
    createPreview(),
    loadFonts(),
  ]);
  window.lullPreview = controls;
  root.render(<App services={services} />);
}
