import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Sheet } from '../../components/Sheet';
import { useSupportDirectory } from '../../hooks/useContent';
import { useSupportRegion } from '../../hooks/useSupportRegion';
import type { ScreenProps } from '../routes';
import { RegionPicker } from './RegionPicker';
import { SupportList } from './SupportList';

export function SupportScreen({ navigation, route }: ScreenProps<'Support'>) {
  const directory = useSupportDirectory();
  const { region, setRegion } = useSupportRegion();
  const [isPickingRegion, setIsPickingRegion] = useState(false);
  const closePicker = () => setIsPickingRegion(false);
  // Android's back button returns from the picker to the list.
  usePreventRemove(isPickingRegion, closePicker);

  if (isPickingRegion) {
    return (
      <Sheet title="Where are you?" subtitle="We’ll show support nearby." onClose={closePicker}>
        <RegionPicker
          selectedRegion={region}
          onSelect={selectedRegion => {
            setRegion(selectedRegion);
            closePicker();
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Support"
      subtitle={
        route.params?.isDuringCheckIn
          ? 'Your answers are kept. Nobody is notified.'
          : 'Nobody is notified that you’re here.'
      }
      onClose={navigation.goBack}
    >
      <SupportList
        directory={directory}
        region={region}
        onChangeRegion={() => setIsPickingRegion(true)}
      />
    </Sheet>
  );
}
