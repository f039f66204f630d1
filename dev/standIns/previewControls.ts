import type { AppStatus } from '../../src/platform';
import type { FakePermission } from './fakePermission';
import type { FakePushService } from './fakePushService';

/** What a phone's system would do, for end-to-end tests and the browser console. */
export interface PreviewControls {
  pushService: FakePushService;
  microphonePermission: FakePermission;
  setAppStatus(status: AppStatus): void;
  isKeptAwake(): boolean;
  isPreviewHidden(): boolean;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
