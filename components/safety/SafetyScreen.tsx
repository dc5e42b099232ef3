import type { ReactNode } from 'react';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { DRIVING_RULES } from '@/constants/county';
import { AdviceCard } from './AdviceCard';
import { FlagCard } from './FlagCard';

const SWIMMER_ADVICE = [
  'Swim in front of a staffed lifeguard tower.',
  'If a current pulls you out, stay calm and float.',
  'Swim parallel to the shore.',
  'Signal for help.',
];

const BYSTANDER_ADVICE = ['Tell a lifeguard.', 'Call 911.', 'Stay out of the water.'];

/** Flags, rip currents and driving rules. It reads no feed, so it works offline. */
export function SafetyScreen(): ReactNode {
  return (
    <ScrollScreen>
      <FlagCard />
      <AdviceCard icon="swim" title="Rip currents" lines={SWIMMER_ADVICE} />
      <AdviceCard icon="lifeguard" title="If someone is in trouble" lines={BYSTANDER_ADVICE} />
      <AdviceCard icon="car" title="Driving on the beach" lines={DRIVING_RULES} />
    </ScrollScreen>
  );
}
