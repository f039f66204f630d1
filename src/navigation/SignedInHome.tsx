import { useInsightCacheUpload } from '../hooks/useInsightCacheUpload';
import { useReminderScheduling } from '../hooks/useReminderScheduling';
import { MainTabs } from './MainTabs';

/** A component of its own, so that its updates do not re-render the tabs. */
function BackgroundWork() {
  useReminderScheduling();
  useInsightCacheUpload();
  return null;
}

/** The bottom of the signed-in stack, which stays mounted for the whole session. */
export function SignedInHome() {
  return (
    <>
      <MainTabs />
      <BackgroundWork />
    </>
  );
}
