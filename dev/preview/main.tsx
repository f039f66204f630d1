import './fonts.css';
import './phone.css';

import { createRoot } from 'react-dom/client';

import { DesktopFrame, isDesktopViewport } from './DesktopFrame';

const root = createRoot(document.getElementById('root')!);

if (isDesktopViewport()) {
  root.render(<DesktopFrame />);
} else {
  // A phone has its fonts before the first layout.
  const fontLoads = [...document.fonts].map(font => font.load());
  const [{ PhoneApp }] = await Promise.all([import('./PhoneApp'), ...fontLoads]);
  root.render(<PhoneApp />);
}
