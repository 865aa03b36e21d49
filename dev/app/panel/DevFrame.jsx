import './panel.css';

import { useWindowDimensions } from 'react-native';

import { DeviceControls } from './DeviceControls.jsx';
import { PremiumControls } from './PremiumControls.jsx';
import { ShareControls } from './ShareControls.jsx';

const MIN_PANEL_WINDOW_WIDTH = 900;

/** Shows the app at phone size beside the dev panel, or alone in a phone- or tablet-sized window. */
export function DevFrame({ children }) {
  const hasPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <div className={hasPanel ? 'dev-frame dev-frame-wide' : 'dev-frame'}>
      <main>{children}</main>
      {hasPanel && (
        <aside aria-label="Dev panel">
          <ShareControls />
          <DeviceControls />
          <PremiumControls />
        </aside>
      )}
    </div>
  );
}
