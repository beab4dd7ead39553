export { InstructionTopicScreen as default } from '@/components/instructions/instruction-topic-screen';
