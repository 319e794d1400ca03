import {format} from 'date-fns/format';
import {useRef, useState, type ReactElement} from 'react';
import logo from '../src/assets/logo.svg?inline';
import {DAY_MS, MINUTE_MS} from '../src/pace/time';
import type {PreviewControls} from './preview';

const CLOCK_STEPS = {
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': 60 * MINUTE_MS,
  '+1 day': DAY_MS,
};

/**
 * The wide page: a phone and a panel. The phone is an iframe, so that dialogs
 * stay inside it and the app measures a phone's window.
 */
export function Workbench(): ReactElement {
  const phone = useRef<HTMLIFrameElement>(null);
  const [status, setStatus] = useState('');

  const button = (
    label: string,
    act: (controls: PreviewControls) => Promise<string> | string,
  ): ReactElement => (
    <button
      key={label}
      onClick={async () => {
        const controls = phone.current?.contentWindow?.lullPreview;
        setStatus(
          controls ? await act(controls) : 'The app is still starting.',
        );
      }}>
      {label}
    </button>
  );

  return (
    <div className="workbench">
      <iframe ref={phone} title="Lull" src={location.pathname} />
      <aside>
        <h1>
          <img src={logo} alt="" /> Lull preview
        </h1>
        <p>The phone app, in a browser. Its data stays in this browser.</p>
        <h2>Move the clock on</h2>
        <div className="steps">
          {Object.entries(CLOCK_STEPS).map(([label, ms]) =>
            button(label, ({clock}) => {
              clock.move(ms);
              return `Moved to ${format(clock.now(), 'EEE d MMM, HH:mm')}.`;
            }),
          )}
        </div>
        <h2>Data</h2>
        {button('Load six months of sample data', async controls => {
          await controls.loadSampleData();
          return 'Sample data has replaced what was there.';
        })}
        {button('Fail the next write', ({database}) => {
          database.failNextWrite();
          return 'The next write will fail.';
        })}
        {button('Reset', async controls => {
          await controls.reset();
          return 'A fresh install, on the real clock.';
        })}
        <p role="status">{status}</p>
      </aside>
    </div>
  );
}
