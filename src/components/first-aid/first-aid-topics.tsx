import type { ReactElement } from 'react';

import {
  CheckBreathingScene,
  CheckResponseScene,
  SpeakerCallScene,
} from '@/components/illustrations/first-aid/assessment-scenes';
import {
  NoteTimeScene,
  PressureScene,
  TourniquetScene,
} from '@/components/illustrations/first-aid/bleeding-scenes';
import {
  AbdominalThrustsScene,
  BackBlowsScene,
  CoughScene,
  InfantChestThrustsScene,
  NoFingerSweepScene,
} from '@/components/illustrations/first-aid/choking-scenes';
import {
  BreathsScene,
  CompressionsScene,
  HandPositionScene,
  InfantCompressionsScene,
} from '@/components/illustrations/first-aid/cpr-scenes';
import {
  AdultPadsScene,
  ChildPadsScene,
  StandClearScene,
  SwitchOnScene,
} from '@/components/illustrations/first-aid/defibrillator-scenes';
import {
  FarHandScene,
  FarKneeScene,
  NearArmScene,
  RollScene,
  TiltHeadScene,
} from '@/components/illustrations/first-aid/recovery-scenes';
import type translations from '@/translations/en/first-aid.json';

interface FirstAidStep {
  name: keyof typeof translations.steps;
  scene: ReactElement;
  /** The screens that the step links to. */
  link?: 'metronome' | 'cprTopics';
}

export interface FirstAidTopic {
  /** Also the route parameter. */
  id: keyof typeof translations.topics;
  thumbnail: ReactElement;
  steps: FirstAidStep[];
}

export const CPR_TOPICS: FirstAidTopic[] = [
  {
    id: 'adult-cpr',
    thumbnail: <CompressionsScene ageGroup="adult" />,
    steps: [
      { name: 'checkResponse', scene: <CheckResponseScene ageGroup="adult" /> },
      { name: 'call', scene: <SpeakerCallScene ageGroup="adult" /> },
      { name: 'checkAdultBreathing', scene: <CheckBreathingScene ageGroup="adult" /> },
      { name: 'placeHands', scene: <HandPositionScene /> },
      {
        name: 'adultCompressions',
        scene: <CompressionsScene ageGroup="adult" />,
        link: 'metronome',
      },
      { name: 'adultCycle', scene: <BreathsScene ageGroup="adult" />, link: 'metronome' },
    ],
  },
  {
    id: 'child-cpr',
    thumbnail: <CompressionsScene ageGroup="child" />,
    steps: [
      { name: 'checkResponse', scene: <CheckResponseScene ageGroup="child" /> },
      { name: 'call', scene: <SpeakerCallScene ageGroup="child" /> },
      { name: 'checkChildBreathing', scene: <CheckBreathingScene ageGroup="child" /> },
      { name: 'firstBreaths', scene: <BreathsScene ageGroup="child" /> },
      {
        name: 'childCompressions',
        scene: <CompressionsScene ageGroup="child" />,
        link: 'metronome',
      },
      { name: 'childCycle', scene: <BreathsScene ageGroup="child" />, link: 'metronome' },
    ],
  },
  {
    id: 'infant-cpr',
    thumbnail: <InfantCompressionsScene />,
    steps: [
      { name: 'checkResponse', scene: <CheckResponseScene ageGroup="infant" /> },
      { name: 'call', scene: <SpeakerCallScene ageGroup="infant" /> },
      { name: 'checkChildBreathing', scene: <CheckBreathingScene ageGroup="infant" /> },
      { name: 'firstBreaths', scene: <BreathsScene ageGroup="infant" /> },
      { name: 'infantCompressions', scene: <InfantCompressionsScene />, link: 'metronome' },
      { name: 'childCycle', scene: <BreathsScene ageGroup="infant" />, link: 'metronome' },
    ],
  },
];

export const DEFIBRILLATOR_TOPIC: FirstAidTopic = {
  id: 'defibrillator',
  thumbnail: <SwitchOnScene />,
  steps: [
    { name: 'switchOn', scene: <SwitchOnScene /> },
    { name: 'adultPads', scene: <AdultPadsScene /> },
    { name: 'childPads', scene: <ChildPadsScene /> },
    { name: 'standClear', scene: <StandClearScene /> },
    { name: 'resume', scene: <CompressionsScene ageGroup="adult" />, link: 'metronome' },
  ],
};

export const OTHER_TOPICS: FirstAidTopic[] = [
  {
    id: 'choking',
    thumbnail: <BackBlowsScene />,
    steps: [
      { name: 'cough', scene: <CoughScene /> },
      { name: 'backBlows', scene: <BackBlowsScene /> },
      { name: 'abdominalThrusts', scene: <AbdominalThrustsScene /> },
      { name: 'infantThrusts', scene: <InfantChestThrustsScene /> },
      { name: 'noFingerSweep', scene: <NoFingerSweepScene /> },
      { name: 'chokingCpr', scene: <CompressionsScene ageGroup="adult" />, link: 'cprTopics' },
    ],
  },
  {
    id: 'bleeding',
    thumbnail: <PressureScene />,
    steps: [
      { name: 'pressure', scene: <PressureScene /> },
      { name: 'tourniquet', scene: <TourniquetScene /> },
      { name: 'noteTime', scene: <NoteTimeScene /> },
    ],
  },
  {
    id: 'recovery-position',
    thumbnail: <RollScene />,
    steps: [
      { name: 'recoveryCheck', scene: <CheckBreathingScene ageGroup="adult" /> },
      { name: 'nearArm', scene: <NearArmScene /> },
      { name: 'farHand', scene: <FarHandScene /> },
      { name: 'farKnee', scene: <FarKneeScene /> },
      { name: 'roll', scene: <RollScene /> },
      { name: 'tiltHead', scene: <TiltHeadScene />, link: 'cprTopics' },
    ],
  },
];

export const FIRST_AID_TOPICS = [...CPR_TOPICS, DEFIBRILLATOR_TOPIC, ...OTHER_TOPICS];
