import {useEffect, useRef, useState} from 'react';
import {createRoot} from 'react-dom/client';
import type {Device} from '../device';
import {DeviceControls} from './DeviceControls';
import {MailList} from './MailList';

const PHONE_WIDTHS = [320, 390, 430];

function Preview() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<Device>();
  const [width, setWidth] = useState(390);
  // The frame creates its device after its load event, and a new one on each reload.
  useEffect(() => {
    const timer = setInterval(() => setDevice(frame.current?.contentWindow?.device), 250);
    return () => clearInterval(timer);
  }, []);
  return (
    <>
      <iframe ref={frame} title="Phone" src="./phone.html" width={width} />
      <aside>
        <MailList />
        <label>
          Phone width
          <select value={width} onChange={({target}) => setWidth(Number(target.value))}>
            {PHONE_WIDTHS.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
        {device && <DeviceControls device={device} />}
      </aside>
    </>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(<Preview />);
