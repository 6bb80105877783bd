export { BatchScreen as default } from '@/features/batch/components/batch-screen';
