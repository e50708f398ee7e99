import { type ReactElement, useRef, useState } from 'react';
import { CardSection } from './CardSection';
import { LoginSection } from './LoginSection';
import { PhoneSection } from './PhoneSection';
import { useSimulator } from './useSimulator';

function buildAppUrl(): string {
  const query = new URLSearchParams(window.location.search);
  query.set('safeArea', '');
  return `app.html?${query}`;
}

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const connection = useSimulator(frameRef);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <main className="preview">
      {/* React Native Web sizes modals to the window, so the app has its own. */}
      <div className="phone">
        <iframe ref={frameRef} title="TapAboard" src={buildAppUrl()} />
      </div>
      <button
        className="panel-handle"
        aria-controls="panel"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        {isExpanded ? 'Hide simulator' : 'Simulator'}
      </button>
      <aside id="panel" className="panel" aria-label="Simulator">
        <header className="row">
          <div>
            <h1>Simulator</h1>
            <p>Stands in for the phone’s hardware</p>
          </div>
          <button
            className="pill"
            onClick={() => frameRef.current?.contentWindow?.location.reload()}
          >
            Restart app
          </button>
        </header>
        <LoginSection {...connection} />
        <PhoneSection {...connection} />
        <CardSection {...connection} />
      </aside>
    </main>
  );
}
