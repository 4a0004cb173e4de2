import { examScenes } from './exam';
import { feedbackScenes } from './feedback';
import { installScenes } from './install';
import { keyScenes } from './key';
import { listsScenes } from './lists';
import { moreScenes } from './more';
import { queryStateScenes } from './queryStates';
import { speciesScenes } from './species';
import { startupScenes } from './startup';
import { statisticsScenes } from './statistics';
import { taxaScenes } from './taxa';
import { trainerScenes } from './trainer';

const SCENES_BY_AREA = {
  exam: examScenes,
  feedback: feedbackScenes,
  install: installScenes,
  key: keyScenes,
  lists: listsScenes,
  more: moreScenes,
  query: queryStateScenes,
  species: speciesScenes,
  startup: startupScenes,
  statistics: statisticsScenes,
  taxa: taxaScenes,
  trainer: trainerScenes,
};

export const ALL_SCENES = Object.entries(SCENES_BY_AREA).flatMap(([area, scenes]) =>
  Object.entries(scenes).map(([name, open]) => ({ name: `${area}-${name}`, open })),
);
