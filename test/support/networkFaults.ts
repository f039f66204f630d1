import type { Page } from '@playwright/test';

/** Unlike `context.setOffline`, this leaves the preview reachable, so the app can be relaunched. */
export async function blockApi(page: Page, apiUrl: string): Promise<void> {
  await page.route(`${apiUrl}/**`, route => route.abort());
}

/** Holds requests to `urlPattern` until the returned function is called. */
export async function holdRequests(page: Page, urlPattern: string | RegExp): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(urlPattern, route => released.then(() => route.continue()));
  return release;
}

/** The first write to each URL reaches the server, and the app sees a network error for it. */
export async function loseFirstWriteResponses(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    const seenUrls = new Set<string>();
    XMLHttpRequest.prototype.send = function (body) {
      this.addEventListener('load', () => {
        if (!body || seenUrls.has(this.responseURL)) return;
        seenUrls.add(this.responseURL);
        this.dispatchEvent(new ProgressEvent('error'));
      });
      send.call(this, body);
    };
  });
}
