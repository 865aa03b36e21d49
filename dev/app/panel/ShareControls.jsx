import { SAMPLES } from '../../samples/index.js';
import { deliverShare } from '../browser/browserShareSource.js';

function shareAllSamples() {
  for (const sample of [...SAMPLES].reverse()) deliverShare(sample.shareText);
}

export function ShareControls() {
  return (
    <section>
      <h2>Share from another app</h2>
      <form action={(formData) => deliverShare(formData.get('text'))}>
        <textarea name="text" aria-label="Text to share" placeholder="Any text with a link" />
        <button>Share</button>
      </form>
      <div className="dev-row">
        {SAMPLES.map((sample) => (
          <button
            key={sample.id}
            aria-label={`Sample: ${sample.label}`}
            onClick={() => deliverShare(sample.shareText)}
          >
            {sample.label}
          </button>
        ))}
        <button onClick={shareAllSamples}>Every sample</button>
      </div>
    </section>
  );
}
