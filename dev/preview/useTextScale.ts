import { useEffect, useState } from 'react';

declare global {
  interface WindowEventMap {
    textscalechange: CustomEvent<number>;
  }
}

function readTextScaleParameter(): number {
  return Number(new URLSearchParams(location.search).get('textScale')) || 1;
}

/** Stands in for the system text size: `?textScale=` sets it, a `textscalechange` event changes it. */
export function useTextScale(): number {
  const [textScale, setTextScale] = useState(readTextScaleParameter);

  useEffect(() => {
    const handleChange = (event: CustomEvent<number>) => setTextScale(event.detail);
    window.addEventListener('textscalechange', handleChange);
    return () => window.removeEventListener('textscalechange', handleChange);
  }, []);

  return textScale;
}
