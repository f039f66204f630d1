import type { AppStatus } from '../../src/platform';
import type { FakePermission } from './fakePermission';
import type { FakePushService } from './fakePushService';

/** What a phone's system would do, for end-to-end tests and the browser console. */
export interface PreviewControls {
  pushService: FakePushService;
  microphonePermission: FakePermission;
  /** Without a passcode, a phone cannot show the app lock's prompt. */
  hasPasscode: boolean;
  setAppStatus(status: AppStatus): void;
  isKeptAwake(): boolean;
  isPreviewHidden(): boolean;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
