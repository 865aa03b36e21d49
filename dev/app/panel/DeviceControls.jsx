import { reopenApp } from '../browser/browserAppState.js';
import { startReinstall } from '../browser/reinstall.js';
import { useDevControls } from '../devControls.js';

const SWITCH_LABELS = { isAirplaneMode: 'Airplane mode', isDiskFull: 'Disk full' };

export function DeviceControls() {
  const controls = useDevControls();
  return (
    <section>
      <h2>Phone</h2>
      <div className="dev-row">
        {Object.entries(SWITCH_LABELS).map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={controls[name]}
              onChange={(event) => useDevControls.setState({ [name]: event.target.checked })}
            />
            {label}
          </label>
        ))}
      </div>
      <div className="dev-row">
        <button onClick={reopenApp}>Leave and reopen</button>
        <button onClick={startReinstall}>Reinstall</button>
      </div>
    </section>
  );
}
