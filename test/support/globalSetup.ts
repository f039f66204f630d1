import { writeContactSheets } from './contactSheets';
import { startStack } from './stack';

/** Starts the backend and the preview, and passes their locations to the test workers. */
export default async function startServers(): Promise<() => Promise<void>> {
  const startTime = Date.now();
  const stack = await startStack('development');
  process.env.TEST_BACKEND = JSON.stringify(stack.backend);
  process.env.TEST_PREVIEW_URL = stack.previewUrl;

  return async () => {
    await Promise.all([stack.stop(), writeContactSheets(startTime)]);
  };
}
