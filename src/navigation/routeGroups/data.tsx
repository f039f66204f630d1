import { ExportDataScreen } from '../../screens/exportData/ExportDataScreen';
import { ImportScreen } from '../../screens/import/ImportScreen';
import { ExportReportScreen } from '../../screens/report/ExportReportScreen';
import { ReportPreviewScreen } from '../../screens/report/ReportPreviewScreen';
import { RootStack } from '../RootStack';

export const dataRoutes = (
  <>
    <RootStack.Screen name="ExportReport" component={ExportReportScreen} />
    <RootStack.Screen name="ReportPreview" component={ReportPreviewScreen} />
    <RootStack.Screen name="ExportData" component={ExportDataScreen} />
    <RootStack.Screen name="Import" component={ImportScreen} />
  </>
);
