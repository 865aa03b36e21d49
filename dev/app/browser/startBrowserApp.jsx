import { createApp } from '@tuckreel/frontend/app/createApp.jsx';
import { registerRootComponent } from 'expo';

import { waitForDevControls } from '../devControls.js';
import { DevFrame } from '../panel/DevFrame.jsx';
import { SecondTabNotice } from '../panel/SecondTabNotice.jsx';
import { deliverShare, takeShareFromAddress } from './browserShareSource.js';
import { createBrowserDevice } from './createBrowserDevice.js';
import { installBrowserShims } from './installBrowserShims.js';
import { finishReinstall } from './reinstall.js';
import { claimPrimaryTab, forwardShare, onForwardedShare } from './tabCoordination.js';

export async function startBrowserApp() {
  const sharedText = takeShareFromAddress();
  if (!(await claimPrimaryTab())) {
    if (sharedText !== null) forwardShare(sharedText);
    registerRootComponent(() => <SecondTabNotice hasForwardedShare={sharedText !== null} />);
    return;
  }

  installBrowserShims();
  await finishReinstall();
  await waitForDevControls();
  const App = createApp(createBrowserDevice());
  if (sharedText !== null) deliverShare(sharedText);
  onForwardedShare(deliverShare);

  registerRootComponent(() => (
    <DevFrame>
      <App />
    </DevFrame>
  ));
}
