import { getDeferredScreen } from '@/components/deferred/deferred-screen';

export default getDeferredScreen('InstructionTopicScreen');
