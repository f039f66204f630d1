import { useInsightCacheUpload } from '../hooks/useInsightCacheUpload';
import { useReminderScheduling } from '../hooks/useReminderScheduling';
import { MainTabs } from './MainTabs';

// Each background task is a component, so that its updates re-render nothing else.
function ReminderScheduling() {
  useReminderScheduling();
  return null;
}

function InsightCacheUpload() {
  useInsightCacheUpload();
  return null;
}

/** The bottom of the signed-in stack, which stays mounted for the whole session. */
export function SignedInHome() {
  return (
    <>
      <MainTabs />
      <ReminderScheduling />
      <InsightCacheUpload />
    </>
  );
}
