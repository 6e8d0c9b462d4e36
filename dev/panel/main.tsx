import { useEffect, useReducer, useRef, useState } from 'react';
import { renderInBrowser } from '../renderInBrowser';
import { DeviceControls } from './DeviceControls';
import { DeviceLists } from './DeviceLists';
import './panel.css';

const REFRESH_INTERVAL_MS = 500;
const LOCALES = [...new Set([navigator.language, 'en-GB', 'en-US', 'zh-CN'])];

/** The app in a phone-sized frame, beside the controls of the simulated phone. */
function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [locale, setLocale] = useState(LOCALES[0]);
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  const appWindow = frameRef.current?.contentWindow;

  // The fakes hold plain state and have no subscriptions.
  useEffect(() => {
    const intervalId = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <main className="preview">
      <div className="phone">
        <iframe ref={frameRef} title="NextRound" src={`app.html?locale=${locale}`} />
      </div>
      <aside className="panel">
        <h1>NextRound preview</h1>
        <p>
          <a href="app.html">App alone</a> · <a href="stories.html">Stories</a>
        </p>
        <label>
          Phone locale
          <select value={locale} onChange={event => setLocale(event.target.value)}>
            {LOCALES.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
        {appWindow?.previewServices && (
          <>
            <DeviceControls appWindow={appWindow} onChange={refreshPanel} />
            <DeviceLists services={appWindow.previewServices} />
          </>
        )}
      </aside>
    </main>
  );
}

renderInBrowser(<PreviewPage />);
