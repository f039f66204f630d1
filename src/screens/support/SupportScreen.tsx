import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { useSupportDirectory } from '../../hooks/useContent';
import { useStepBack } from '../../hooks/useStepBack';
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
  useStepBack(isPickingRegion, closePicker);
  // A field on the screen beneath can keep its keyboard open, which would cover the list.
  useEffect(() => Keyboard.dismiss(), []);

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
