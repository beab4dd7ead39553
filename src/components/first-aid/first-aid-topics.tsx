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
  InfantBackBlowsScene,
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
import type { Slide } from '@/components/slides/slide-content';
import type { MetronomeMode } from '@/stores/metronome';
import type translations from '@/translations/en.json';

interface FirstAidStep extends Pick<Slide, 'scene' | 'isSceneOptional'> {
  name: keyof typeof translations.firstAid.steps;
  /** The CPR guides that the step links to. */
  cprTopicIds?: FirstAidTopic['id'][];
}

export interface FirstAidTopic {
  /** Also the route parameter. */
  id: keyof typeof translations.firstAid.topics;
  thumbnail: ReactElement;
  /** Offers the metronome on every step, in this mode. */
  metronomeMode?: MetronomeMode;
  steps: FirstAidStep[];
}

export const RESUSCITATION_TOPICS: FirstAidTopic[] = [
  {
    id: 'adult-cpr',
    metronomeMode: 'continuous',
    thumbnail: <CompressionsScene ageGroup="adult" />,
    steps: [
      { name: 'checkResponse', scene: <CheckResponseScene ageGroup="adult" /> },
      { name: 'call', scene: <SpeakerCallScene ageGroup="adult" /> },
      { name: 'checkAdultBreathing', scene: <CheckBreathingScene ageGroup="adult" /> },
      { name: 'placeHands', scene: <HandPositionScene /> },
      {
        name: 'adultCompressions',
        scene: <CompressionsScene ageGroup="adult" />,
      },
      { name: 'adultCycle', scene: <BreathsScene ageGroup="adult" /> },
    ],
  },
  {
    id: 'child-cpr',
    metronomeMode: 'withBreaths',
    thumbnail: <CompressionsScene ageGroup="child" />,
    steps: [
      { name: 'checkResponse', scene: <CheckResponseScene ageGroup="child" /> },
      { name: 'call', scene: <SpeakerCallScene ageGroup="child" /> },
      { name: 'checkChildBreathing', scene: <CheckBreathingScene ageGroup="child" /> },
      { name: 'firstBreaths', scene: <BreathsScene ageGroup="child" /> },
      {
        name: 'childCompressions',
        scene: <CompressionsScene ageGroup="child" />,
      },
      { name: 'childCycle', scene: <BreathsScene ageGroup="child" /> },
    ],
  },
  {
    id: 'infant-cpr',
    metronomeMode: 'withBreaths',
    thumbnail: <InfantCompressionsScene />,
    steps: [
      { name: 'checkResponse', scene: <CheckResponseScene ageGroup="infant" /> },
      { name: 'call', scene: <SpeakerCallScene ageGroup="infant" /> },
      { name: 'checkChildBreathing', scene: <CheckBreathingScene ageGroup="infant" /> },
      { name: 'firstBreaths', scene: <BreathsScene ageGroup="infant" /> },
      { name: 'infantCompressions', scene: <InfantCompressionsScene /> },
      { name: 'childCycle', scene: <BreathsScene ageGroup="infant" /> },
    ],
  },
  {
    id: 'defibrillator',
    metronomeMode: 'continuous',
    thumbnail: <SwitchOnScene />,
    steps: [
      { name: 'switchOn', scene: <SwitchOnScene /> },
      { name: 'adultPads', scene: <AdultPadsScene /> },
      { name: 'childPads', scene: <ChildPadsScene /> },
      { name: 'standClear', scene: <StandClearScene /> },
      { name: 'resume', scene: <CompressionsScene ageGroup="adult" /> },
    ],
  },
];

const ALL_CPR_TOPIC_IDS: FirstAidTopic['id'][] = ['adult-cpr', 'child-cpr', 'infant-cpr'];

export const OTHER_TOPICS: FirstAidTopic[] = [
  {
    id: 'choking',
    thumbnail: <BackBlowsScene />,
    steps: [
      { name: 'cough', scene: <CoughScene /> },
      { name: 'backBlows', scene: <BackBlowsScene /> },
      { name: 'abdominalThrusts', scene: <AbdominalThrustsScene /> },
      { name: 'noFingerSweep', scene: <NoFingerSweepScene /> },
      {
        name: 'chokingCpr',
        scene: <CompressionsScene ageGroup="adult" />,
        cprTopicIds: ALL_CPR_TOPIC_IDS,
        isSceneOptional: true,
      },
    ],
  },
  {
    id: 'infant-choking',
    thumbnail: <InfantBackBlowsScene />,
    steps: [
      { name: 'infantBackBlows', scene: <InfantBackBlowsScene /> },
      { name: 'infantThrusts', scene: <InfantCompressionsScene /> },
      { name: 'noFingerSweep', scene: <NoFingerSweepScene /> },
      {
        name: 'infantChokingCpr',
        scene: <BreathsScene ageGroup="infant" />,
        cprTopicIds: ['infant-cpr'],
      },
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
      { name: 'tiltHead', scene: <TiltHeadScene />, cprTopicIds: ALL_CPR_TOPIC_IDS },
    ],
  },
];

export const FIRST_AID_TOPICS = [...RESUSCITATION_TOPICS, ...OTHER_TOPICS];
