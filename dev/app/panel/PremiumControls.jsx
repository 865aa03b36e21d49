import { useState } from 'react';

import { reopenApp } from '../browser/browserAppState.js';
import { useDevControls } from '../devControls.js';
import { sendControlRequest } from '../sendControlRequest.js';

const STORE_CHOICES = [
  {
    name: 'storeState',
    label: 'Entitlement',
    options: {
      free: 'Free',
      premium: 'Premium',
      lapsed: 'Lapsed',
      unreachable: 'Store unreachable',
    },
  },
  {
    name: 'purchaseResult',
    label: 'Next purchase',
    options: { success: 'Succeeds', cancel: 'Is cancelled', failure: 'Fails' },
  },
];

const DRIVE_ACTION_LABELS = {
  revoke: 'Revoke consent',
  fill: 'Fill the drive',
  free: 'Free the drive',
  reset: 'Reset the drive',
};

function changeStoreControl(name, value) {
  useDevControls.setState({ [name]: value });
  // The app asks the store when it comes to the foreground.
  reopenApp();
}

export function PremiumControls() {
  const controls = useDevControls();
  const [lastActionLabel, setLastActionLabel] = useState(null);

  async function runDriveAction(action) {
    await sendControlRequest('drive', { action });
    setLastActionLabel(DRIVE_ACTION_LABELS[action]);
  }

  return (
    <section>
      <h2>Store and drive</h2>
      {STORE_CHOICES.map(({ name, label, options }) => (
        <label key={name}>
          {label}
          <select
            value={controls[name]}
            onChange={(event) => changeStoreControl(name, event.target.value)}
          >
            {Object.entries(options).map(([value, optionLabel]) => (
              <option key={value} value={value}>
                {optionLabel}
              </option>
            ))}
          </select>
        </label>
      ))}
      <div className="dev-row">
        {Object.entries(DRIVE_ACTION_LABELS).map(([action, label]) => (
          <button key={action} onClick={() => runDriveAction(action)}>
            {label}
          </button>
        ))}
      </div>
      {lastActionLabel && <p>Applied to the test login: {lastActionLabel}</p>}
    </section>
  );
}
