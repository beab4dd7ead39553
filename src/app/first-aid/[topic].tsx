export { FirstAidTopicScreen as default } from '@/components/first-aid/first-aid-topic-screen';
