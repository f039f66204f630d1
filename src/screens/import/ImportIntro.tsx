import { IntroPanel } from '../../components/IntroPanel';
import { InlineMessage } from '../../components/InlineMessage';
import { ListGroup, ListRow } from '../../components/List';

export function ImportIntro() {
  return (
    <>
      <IntroPanel
        icon="tray-arrow-down"
        title="Bring your history with you"
        message="Export a file from your other journal, then choose it here. You’ll see what’s in it before anything is added."
      />
      <ListGroup>
        <ListRow
          icon="file-delimited-outline"
          label="Daylio"
          description="Export entries as CSV, not as a backup."
        />
        <ListRow
          icon="dots-grid"
          label="Pixy"
          description="Export your data from Settings, as a JSON file."
        />
        <ListRow
          icon="archive-arrow-up-outline"
          label="Evenday"
          description="The JSON file from “Export data”."
        />
      </ListGroup>
      <InlineMessage
        icon="shield-check-outline"
        message="Importing only fills gaps. Nothing already in your journal is replaced."
      />
    </>
  );
}
