import { type NavigatorScreenParams, StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { LevelCode, TaxonRank } from '~/domain/catalog';
import type { Scope } from '~/domain/trainer/scope';
import type { SessionSetup } from '~/domain/trainer/sessionSetup';

export type TabParamList = {
  Species: undefined;
  Key: undefined;
  Trainer: undefined;
  Taxa: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TrainerSession: SessionSetup;
  Compare: { firstSpeciesId: number; secondSpeciesId: number };
  Statistics: { scope: Scope };
  ExamPlan: { scope: Scope };
  MockExams: { level: LevelCode };
  MockExam: { examId: string };
  MockExamResult: { examId: string };
  SpeciesPortrait: { speciesId: number };
  TaxonPortrait: { rank: TaxonRank; scientificName: string; level?: LevelCode };
  ComparePicker: { speciesId: number };
  KeyResults: undefined;
  OwnLists: undefined;
  OwnList: { listId: string };
  AddSpecies: { listId: string };
  ImportList: undefined;
  Feedback: { speciesId?: number };
  ContentStorage: undefined;
  Backup: undefined;
  Reminder: undefined;
  Glossary: undefined;
  ImageCredits: undefined;
  DataSources: undefined;
  About: undefined;
};

export type RouteName = keyof RootStackParamList;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}

/** Returns a function that pushes a screen, even on top of another one of the same name. */
export function usePush() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends RouteName>(name: Name, params: RootStackParamList[Name]): void => {
      // After the first tap of a double tap, the calling screen has lost the focus.
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      navigation.dispatch(StackActions.push(name, params));
    },
    [navigation],
  );
}
