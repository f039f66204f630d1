import { useEffect, useState } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

const CLOCK_INTERVAL_MS = 10_000;

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString('en-GB', { hour: 'numeric', minute: '2-digit' });
}

/** Draws a status bar and a home indicator in `insets`, so that content under them is noticed. */
export function SystemBars({ insets }: { insets: EdgeInsets }) {
  const [time, setTime] = useState(formatCurrentTime);

  useEffect(() => {
    const timer = setInterval(() => setTime(formatCurrentTime()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <div aria-hidden className="status-bar" data-time={time} style={{ height: insets.top }}>
        <svg width="52" height="12" fill="currentColor">
          {[4, 6.5, 9, 12].map((height, index) => (
            <rect key={height} x={index * 5} y={12 - height} width="3.2" height={height} rx="1" />
          ))}
          <rect x="26.5" y="0.5" width="22" height="11" rx="3.5" fill="none" stroke="gray" />
          <rect x="28.5" y="2.5" width="18" height="7" rx="1.8" />
          <rect x="50" y="4" width="1.5" height="4" rx="0.75" fill="gray" />
        </svg>
      </div>
      {insets.bottom > 0 && <div className="home-indicator" />}
    </>
  );
}
