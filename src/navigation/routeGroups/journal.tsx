import { ArchivedHabitsScreen } from '../../screens/habits/ArchivedHabitsScreen';
import { HabitEditorScreen } from '../../screens/habits/HabitEditorScreen';
import { NoteEditorScreen } from '../../screens/notes/NoteEditorScreen';
import { RootStack } from '../RootStack';

export const journalRoutes = (
  <>
    <RootStack.Screen name="NoteEditor" component={NoteEditorScreen} />
    <RootStack.Screen name="HabitEditor" component={HabitEditorScreen} />
    <RootStack.Screen name="ArchivedHabits" component={ArchivedHabitsScreen} />
  </>
);
