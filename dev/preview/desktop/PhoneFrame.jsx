import './phone.css';

import { useWindowDimensions } from 'react-native';

import { useDeviceSettings } from '../deviceSettings';
import { SCREEN_SIZES } from '../screenSizes';

// The bezel and the page's margin, above and below the screen.
const VERTICAL_MARGIN = 56;

function StatusBar({ height }) {
  return (
    <div className="phone-status-bar" style={{ height }} aria-hidden>
      9:41
      <svg viewBox="0 0 72 12" fill="currentColor">
        <path d="M0 8h3v4H0zm4.7-2.5h3V12h-3zM9.4 3h3v9h-3zM14 .5h3V12h-3zM31.5 12l-2.6-2.7a3.7 3.7 0 0 1 5.2 0z" />
        <g fill="none" stroke="currentColor">
          <path d="M24.5 4.4a10 10 0 0 1 14 0M27 7.2a6.4 6.4 0 0 1 9 0" strokeWidth="1.9" />
          <rect x="46.5" y=".5" width="22" height="11" rx="3.3" opacity=".45" />
        </g>
        <rect x="48" y="2" width="19" height="8" rx="2" />
        <path d="M70 4a2.1 2.1 0 0 1 0 4z" opacity=".45" />
      </svg>
    </div>
  );
}

export function PhoneFrame() {
  const { screenSize, language } = useDeviceSettings();
  const { width, height, insets } = SCREEN_SIZES[screenSize];
  const scale = Math.min(1, useWindowDimensions().height / (height + VERTICAL_MARGIN));

  return (
    <div className="phone-area" style={{ width: SCREEN_SIZES.regular.width * scale }}>
      <div className={`phone ${screenSize}`} style={{ width, height, scale }}>
        {/* As on a phone, a change of the device language restarts the app. */}
        <iframe key={language} title="Teeyori app" src="?framed" />
        <StatusBar height={insets.top} />
      </div>
    </div>
  );
}
