import { useEffect, useEffectEvent, useRef } from 'react';

import type { PdfViewProps } from '../../src/platform';

export function PdfView({ uri, accessibilityLabel, onLoad, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    import('./renderPdfPages')
      .then(({ renderPdfPages }) => renderPdfPages(uri))
      .then(
        canvases => {
          if (!isCurrent) return;
          containerRef.current?.replaceChildren(...canvases);
          reportLoad(canvases.length);
        },
        () => {
          if (isCurrent) reportError();
        },
      );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <div
      ref={containerRef}
      role="document"
      aria-label={accessibilityLabel}
      tabIndex={0}
      style={{ flex: '1 1 0', minHeight: 0, overflowY: 'auto' }}
    />
  );
}
