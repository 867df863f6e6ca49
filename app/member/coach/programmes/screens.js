import ProgrammeDetailScreen from './ProgrammeDetailScreen';

export const PROGRAMME_SCREENS = { ProgrammeDetail: ProgrammeDetailScreen };
