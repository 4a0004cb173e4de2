import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ContentStorageScreen } from '~/screens/contentInstall/ContentStorageScreen';
import { ExamPlanScreen } from '~/screens/exam/ExamPlanScreen';
import { MockExamResultScreen } from '~/screens/exam/MockExamResultScreen';
import { MockExamScreen } from '~/screens/exam/MockExamScreen';
import { MockExamsScreen } from '~/screens/exam/MockExamsScreen';
import { FeedbackScreen } from '~/screens/feedback/FeedbackScreen';
import { KeyResultsScreen } from '~/screens/key/KeyResultsScreen';
import { AddSpeciesScreen } from '~/screens/lists/AddSpeciesScreen';
import { ImportListScreen } from '~/screens/lists/ImportListScreen';
import { OwnListScreen } from '~/screens/lists/OwnListScreen';
import { OwnListsScreen } from '~/screens/lists/OwnListsScreen';
import { AboutScreen } from '~/screens/more/AboutScreen';
import { BackupScreen } from '~/screens/more/BackupScreen';
import { DataSourcesScreen } from '~/screens/more/DataSourcesScreen';
import { GlossaryScreen } from '~/screens/more/GlossaryScreen';
import { ImageCreditsScreen } from '~/screens/more/ImageCreditsScreen';
import { ReminderScreen } from '~/screens/more/ReminderScreen';
import { ComparePickerScreen } from '~/screens/species/ComparePickerScreen';
import { SpeciesPortraitScreen } from '~/screens/species/SpeciesPortraitScreen';
import { StatisticsScreen } from '~/screens/statistics/StatisticsScreen';
import { TaxonPortraitScreen } from '~/screens/taxa/TaxonPortraitScreen';
import { CompareScreen } from '~/screens/trainer/CompareScreen';
import { TrainerSessionScreen } from '~/screens/trainer/TrainerSessionScreen';

import { deferScreenMount } from './deferScreenMount';
import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={deferScreenMount}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="TrainerSession"
        component={TrainerSessionScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      <Stack.Screen name="ExamPlan" component={ExamPlanScreen} />
      <Stack.Screen name="MockExams" component={MockExamsScreen} />
      <Stack.Screen
        name="MockExam"
        component={MockExamScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="MockExamResult" component={MockExamResultScreen} />
      <Stack.Screen name="SpeciesPortrait" component={SpeciesPortraitScreen} />
      <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
      <Stack.Screen name="TaxonPortrait" component={TaxonPortraitScreen} />
      <Stack.Screen name="KeyResults" component={KeyResultsScreen} />
      <Stack.Screen name="OwnLists" component={OwnListsScreen} />
      <Stack.Screen name="OwnList" component={OwnListScreen} />
      <Stack.Screen name="AddSpecies" component={AddSpeciesScreen} />
      <Stack.Screen name="ImportList" component={ImportListScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="ContentStorage" component={ContentStorageScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Reminder" component={ReminderScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="ImageCredits" component={ImageCreditsScreen} />
      <Stack.Screen name="DataSources" component={DataSourcesScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
