import './panel.css';

export function SecondTabNotice({ hasForwardedShare }) {
  return (
    <div className="dev-frame dev-frame-wide">
      <aside>
        <section>
          <h2>Tuckreel is open in another tab</h2>
          <p>Only one tab can use the database.</p>
          <p>
            {hasForwardedShare
              ? 'Your share was passed to that tab.'
              : 'Close that tab and reload this one.'}
          </p>
        </section>
      </aside>
    </div>
  );
}
