import {useEffect, useRef, useState} from 'react';
import {createRoot} from 'react-dom/client';

import type {StandIns} from '../../standIns/createStandIns';
import {DeviceControls} from './DeviceControls';
import {Select} from './inputs';
import {LocationControls} from './LocationControls';
import {OutputLog} from './OutputLog';

const SCREEN_SIZES = {
  '390 × 844': {width: 390, height: 844},
  '320 × 568': {width: 320, height: 568},
  '844 × 390': {width: 844, height: 390},
};
type ScreenSizeName = keyof typeof SCREEN_SIZES;

function Preview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [standIns, setStandIns] = useState<StandIns>();
  const [sizeName, setSizeName] = useState<ScreenSizeName>('390 × 844');

  useEffect(() => {
    const readStandIns = () => setStandIns(frameRef.current?.contentWindow?.standIns);
    window.addEventListener('appstarted', readStandIns);
    return () => window.removeEventListener('appstarted', readStandIns);
  }, []);

  function restartApp(): void {
    setStandIns(undefined);
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main>
      <iframe ref={frameRef} title="Baqueano" src="/app.html" {...SCREEN_SIZES[sizeName]} />
      <aside>
        <header>
          <h1>Baqueano preview</h1>
          <Select
            label="Screen"
            values={Object.keys(SCREEN_SIZES) as ScreenSizeName[]}
            value={sizeName}
            onChange={setSizeName}
          />
        </header>
        {standIns ? (
          <>
            <LocationControls standIns={standIns} />
            <DeviceControls standIns={standIns} onRestart={restartApp} />
            <OutputLog standIns={standIns} />
          </>
        ) : (
          <p>Starting the app…</p>
        )}
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
