import {
  PrivateRadiusScene,
  VolunteersComingScene,
} from '@/components/illustrations/app/map-scenes';
import {
  DispatcherScene,
  OpenDoorScene,
  SayPositionScene,
  TalkingScene,
  VolunteerSwitchScene,
} from '@/components/illustrations/app/people-scenes';
import {
  HoldButtonScene,
  ModeSwitchScene,
  RequestScene,
} from '@/components/illustrations/app/phone-scenes';
import {
  AmbulanceScene,
  RunToPinScene,
  TasksScene,
} from '@/components/illustrations/app/street-scenes';
import {
  DrillReportScene,
  TestGroupScene,
  TestNumberScene,
} from '@/components/illustrations/app/test-mode-scenes';

/** A topic's `id` is its route parameter. Ids and step names are translation keys. */
export const INSTRUCTION_TOPICS = [
  {
    id: 'get-help',
    thumbnail: <HoldButtonScene mode="real" />,
    steps: [
      { name: 'hold', scene: <HoldButtonScene mode="real" /> },
      { name: 'call', scene: <DispatcherScene /> },
      { name: 'position', scene: <SayPositionScene /> },
      { name: 'whoIsComing', scene: <VolunteersComingScene /> },
      { name: 'door', scene: <OpenDoorScene /> },
      { name: 'end', scene: <AmbulanceScene /> },
    ],
  },
  {
    id: 'volunteer',
    thumbnail: <VolunteerSwitchScene />,
    steps: [
      { name: 'switchOn', scene: <VolunteerSwitchScene /> },
      { name: 'privacy', scene: <PrivateRadiusScene /> },
      { name: 'request', scene: <RequestScene /> },
      { name: 'navigate', scene: <RunToPinScene /> },
      { name: 'task', scene: <TasksScene /> },
      { name: 'afterwards', scene: <TalkingScene /> },
    ],
  },
  {
    id: 'test-mode',
    thumbnail: <HoldButtonScene mode="test" />,
    steps: [
      { name: 'testNumber', scene: <TestNumberScene /> },
      { name: 'testGroup', scene: <TestGroupScene /> },
      { name: 'testAlarm', scene: <HoldButtonScene mode="test" /> },
      { name: 'drillReport', scene: <DrillReportScene /> },
      { name: 'backToReal', scene: <ModeSwitchScene /> },
    ],
  },
] as const;
