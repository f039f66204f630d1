import './desktopFrame.css';

export function isDesktopViewport(): boolean {
  return matchMedia('(width >= 600px) and (height >= 500px)').matches;
}

/** Loads this page again in a phone-sized iframe, so that modals and `Dimensions` see a phone. */
export function DesktopFrame() {
  return (
    <main className="desktop">
      <div className="bezel">
        <iframe title="Evenday" src={location.href} />
      </div>
    </main>
  );
}
