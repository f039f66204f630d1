import { getStartOfMonth } from '../domain/calendar';
import { useMonthPrefetch } from '../hooks/useHistory';
import { useInsightCacheUpload } from '../hooks/useInsightCacheUpload';
import { useReminderScheduling } from '../hooks/useReminderScheduling';
import { useToday } from '../hooks/useToday';
import { MainTabs } from './MainTabs';

/** A component of its own, so that its updates do not re-render the tabs. */
function BackgroundWork() {
  useReminderScheduling();
  useInsightCacheUpload();
  useMonthPrefetch(getStartOfMonth(useToday()));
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
