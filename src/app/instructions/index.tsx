export { InstructionsScreen as default } from '@/components/instructions/instructions-screen';
